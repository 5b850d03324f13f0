import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { LookUpServices } from '@shootday/server';
import { inventedPlaces } from './invented-places';
import { inventedWeather } from './invented-weather';

/** Stands in for both services on loopback, so that the demo sends nothing out. It ends with the process. */
export async function startLocalLookUps(): Promise<LookUpServices> {
  const server = createServer((request, response) => {
    const url = new URL(`http://127.0.0.1${request.url}`);
    const [lat, lng] = [Number(url.searchParams.get('lat')), Number(url.searchParams.get('lon'))];
    const reply = url.pathname === '/complete' ? inventedWeather(lat, lng, Date.now()) : inventedPlaces(url);
    response.writeHead(200, { 'content-type': 'application/json', connection: 'close' }).end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.unref().address() as AddressInfo).port}`;
  return { placesUrl: url, weatherUrl: url, weatherSource: 'the demo (invented)' };
}
