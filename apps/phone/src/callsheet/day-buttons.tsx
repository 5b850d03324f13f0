import { CALLSHEET_TEXT, count, dayWeather, SKY_LABELS } from '@shootday/core';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { AttachmentsSheet } from '../attachments/attachments-sheet';
import { Button, ButtonRow, useSheets } from '../kit';
import { PlacesSheet } from '../places/places-sheet';
import { useClock, useDay, useMay } from '../shoots/shoot-context';
import { CallOffSheet } from './call-off-sheet';

export function DayButtons(): ReactNode {
  const day = useDay();
  const clock = useClock();
  const { open } = useSheets();
  const mayCallOff = useMay('callsheet.callOff') && !day.shoot.calledOff;
  const [rain] = dayWeather(day)?.wet ?? [];
  const { size } = day.attachments;
  return (
    <ButtonRow>
      <Button
        grow={5}
        label="Map, weather"
        note={rain && `${SKY_LABELS[rain.sky]} from ${clock(rain.start)}`}
        noteColour="amber"
        onPress={() => open(<PlacesSheet />)}
      />
      <Button
        grow={3.4}
        icon={Paperclip}
        label={size > 0 ? count(size, 'file') : 'Files'}
        onPress={() => open(<AttachmentsSheet />)}
      />
      <Button
        grow={2.8}
        colour="red"
        label="Call off"
        spoken={CALLSHEET_TEXT.callOff}
        disabled={!mayCallOff}
        onPress={() => open(<CallOffSheet />)}
      />
    </ButtonRow>
  );
}
