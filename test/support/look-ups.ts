import { HOUR } from '@shootday/core';
import { inventedPlaces } from '../../apps/cli/dev/look-ups/invented-places';
import { inventedWeather } from '../../apps/cli/dev/look-ups/invented-weather';
import { startLoopback } from './loopback';

/** Both services on loopback. Set `rainsAt(time)` to choose the weather, or `fault(url)` to give another reply. */
export async function startLookUps(clock) {
  const state = { requests: [], rainsAt: undefined, fault: () => undefined };
  const { url, close } = await startLoopback((request) => {
    const asked = new URL(request.url, 'http://127.0.0.1');
    state.requests.push(asked);
    const [lat, lon] = ['lat', 'lon'].map((name) => asked.searchParams.get(name));
    const fault = state.fault(asked);
    if (fault) return fault;
    if (asked.pathname !== '/weather/complete') return [200, inventedPlaces(asked)];
    // MET Norway's terms.
    if (!/\S+ https?:/.test(request.headers['user-agent']) || /\.\d{5}/.test(`${lat} ${lon}`)) return [403, {}];
    const expires = new Date(clock() + HOUR).toUTCString();
    return [200, inventedWeather(Number(lat), Number(lon), clock(), state.rainsAt), { expires }];
  });
  return Object.assign(state, { close, services: { placesUrl: `${url}/places`, weatherUrl: `${url}/weather` } });
}
