import { Box, Stack, Text } from '@mantine/core';
import { useNow } from '@shootday/client/react';
import {
  CALLSHEET_NOTE_LABELS,
  currentRevision,
  daylight,
  dayWeather,
  degreesIn,
  isWet,
  line,
  SKY_LABELS,
  type Sky,
  weatherCredit,
  weatherText,
  whyNoWeather,
  workingWeather,
} from '@shootday/core';
import {
  Cloud,
  CloudFog,
  CloudHail,
  CloudLightning,
  CloudRain,
  CloudSnow,
  CloudSun,
  type LucideIcon,
  Moon,
  Sun,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { Panel } from '../callsheet/panel';
import { useLoadedWorkspace } from '../members/workspace-context';
import { useClock, useDay } from '../shoots/day-context';
import { RainNote } from './rain-note';

const SKY_ICONS: Record<Sky, LucideIcon> = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  sleet: CloudHail,
  snow: CloudSnow,
  thunder: CloudLightning,
};

function Hours(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { settings } = useLoadedWorkspace();
  const { sunrise = 0, sunset = Number.POSITIVE_INFINITY } = daylight(day);
  return (
    <Box
      component="ol"
      aria-label="Hour by hour"
      display="grid"
      m={0}
      p={0}
      style={{ gridTemplateColumns: 'repeat(auto-fit, minmax(32px, 1fr))' }}
    >
      {workingWeather(day).map((period) => {
        const { start, end, sky, high } = period;
        const isDark = Date.parse(end) <= sunrise || Date.parse(start) >= sunset;
        const Icon = sky === 'clear' && isDark ? Moon : SKY_ICONS[sky];
        const wet = isWet(period) && {
          bg: 'var(--mantine-color-accent-light)',
          c: 'var(--mantine-color-accent-light-color)',
        };
        return (
          <Stack component="li" key={start} align="center" gap={2} py={4} fz={11} {...wet}>
            {clock(start).replace(/:00\s?/, '')}
            <Icon size={18} role="img" aria-label={SKY_LABELS[sky]} />
            <b>{degreesIn(settings, high)}°</b>
          </Stack>
        );
      })}
    </Box>
  );
}

export function WeatherPanel({ children }: { children?: ReactNode }): ReactNode {
  const day = useDay();
  const clock = useClock();
  const now = useNow();
  const { settings } = useLoadedWorkspace();
  const { sunrise, sunset } = daylight(day);
  const weather = dayWeather(day);
  const revision = currentRevision(day);
  const [text, sent] = [weather, revision?.weather].map((each) => each && weatherText(settings, each, clock));
  return (
    <Panel title={`${CALLSHEET_NOTE_LABELS.weather} and sun`} icon={CloudSun}>
      {weather && <Hours />}
      <div>
        <Text size="sm">{text ?? whyNoWeather(settings, day, now)}</Text>
        <Text size="sm">{line(!!sunrise && `Sunrise ${clock(sunrise)}`, !!sunset && `Sunset ${clock(sunset)}`)}</Text>
        <Text size="xs" c="dimmed">
          {weather && weatherCredit(day.shoot, weather, clock)}
        </Text>
      </div>
      {revision && text && text !== sent && (
        <Text size="xs" c="dimmed">
          The sheet that you sent has {sent ? 'an earlier' : 'no'} forecast. People’s pages show this one too, and
          nobody is mailed about it.
        </Text>
      )}
      <RainNote />
      {children}
    </Panel>
  );
}
