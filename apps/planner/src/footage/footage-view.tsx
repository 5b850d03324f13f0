import { cameraTracks, missingFootage } from '@shootday/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useDay } from '../shoots/day-context';
import { CamerasSection } from './cameras-section';
import { CardDrop } from './card-drop';
import { CardsSection } from './cards-section';
import { ApprovedTakes, Gaps, Offers } from './checks';
import { ClipDialog } from './clip-dialog';
import { EditorExports } from './editor-exports';
import { Timeline } from './timeline';

function Clips(): ReactNode {
  const day = useDay();
  const [openId, open] = useState<string>();
  const tracks = useMemo(() => cameraTracks(day), [day]);
  const missing = useMemo(() => missingFootage(day, tracks), [day, tracks]);
  const opened = day.clips.get(openId);
  return (
    <>
      <ApprovedTakes missing={missing} onOpen={open} />
      <Gaps tracks={tracks} />
      <Timeline tracks={tracks} missing={missing} onOpen={open} />
      <Offers onOpen={open} />
      <EditorExports />
      <CardsSection />
      {opened && <ClipDialog key={opened.id} clip={opened} onClose={() => open(undefined)} />}
    </>
  );
}

export function FootageView(): ReactNode {
  return (
    <CardDrop>
      {useDay().clips.size > 0 && <Clips />}
      <CamerasSection />
    </CardDrop>
  );
}
