import type { Samples } from '@shootday/server';
import { addBudget } from './budget';
import { addCalledOffDay } from './called-off';
import { addCallsheet } from './callsheet';
import { commercial } from './commercial';
import { addCoverage } from './coverage';
import { addDeadlines } from './deadlines';
import { addFootage } from './footage';
import { addPlanning } from './planning';
import { addReleases } from './releases';
import { Script } from './script';
import { addShort } from './short';
import { addSpending } from './spending';
import { addTexts } from './texts';
import { wedding } from './wedding';
import { addWrap } from './wrap';

/** The invented shoots that a new workspace can start with. */
export const sampleShoots: Samples = async ({ workspace, now, storage }) => {
  const script = new Script(workspace, now);
  const shoots = { ...commercial(script), wedding: wedding(script) };
  for (const addSubject of [
    addPlanning,
    addDeadlines,
    addCallsheet,
    addCoverage,
    addTexts,
    addReleases,
    addBudget,
    addSpending,
    addFootage,
    addWrap,
  ])
    await addSubject(shoots, storage);
  addCalledOffDay(script);
  await addShort(script, storage);
  return script.actions;
};
