import { defineSystemAction } from '../actions';
import { deriveId } from '../records/ids';
import { WeatherForecast, weatherAt } from './weather-forecast';

export const recordWeather = defineSystemAction({
  type: 'weather.record',
  args: WeatherForecast,
  describe: () => 'Fetch the weather forecast',
  apply(day, fetched, { at }) {
    const { shoot, weatherForecasts } = day;
    if (shoot.status === 'locked' || shoot.date !== fetched.date) return;
    // The service leaves out the hours that have passed.
    const passed =
      weatherAt(day, fetched)?.periods.filter(({ end }) => end <= (fetched.periods[0]?.start ?? end)) ?? [];
    const id = deriveId(shoot.id, fetched.lat, fetched.lng);
    weatherForecasts.put({ ...fetched, id, fetchedAt: at, periods: [...passed, ...fetched.periods] });
    const inUse = day.locations.all().map((location) => weatherAt(day, location)?.id);
    for (const other of weatherForecasts.all()) if (!inUse.includes(other.id)) weatherForecasts.remove(other.id);
  },
});
