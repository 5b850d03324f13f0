import type { ShotListFields } from './shot-list';

type Scene = ShotListFields['scenes'][number];

type ListedShot = Scene['shots'][number];

const must = (label: string, plannedMinutes: number): ListedShot => ({ label, plannedMinutes, mustGet: true });
const nice = (label: string, plannedMinutes: number): ListedShot => ({ label, plannedMinutes, mustGet: false });
const scene = (title: string, minutes: number, shots: Scene['shots']): Scene => ({ title, minutes, shots });

const WEDDING = [
  scene('Getting ready', 90, [
    must('Rings, flowers and invitation', 10),
    must('The outfits, hanging', 5),
    nice('Hair and make-up', 15),
    must('Getting dressed', 15),
    nice('With parents', 10),
    nice('First look', 15),
  ]),
  scene('Ceremony', 45, [
    nice('The empty room', 5),
    nice('Guests arriving', 5),
    must('Down the aisle', 5),
    must('The face at the other end', 3),
    must('Vows and rings', 10),
    must('The kiss', 2),
    must('Walking out', 5),
  ]),
  scene('Family groups', 45, [
    must('With grandparents', 5),
    must('With each family', 15),
    must('Both families', 5),
    must('Wedding party', 10),
    nice('Everyone', 10),
  ]),
  scene('Drinks', 60, [must('The couple alone', 20), must('The room before guests', 10), nice('Guests mingling', 20)]),
  scene('Speeches', 45, [must('The entrance', 5), must('Each speaker', 20), nice('Reactions and toasts', 15)]),
  scene('First dance', 60, [
    must('Cutting the cake', 5),
    must('The first dance', 10),
    nice('Dances with parents', 10),
    nice('A full dance floor', 15),
    nice('The send-off', 10),
  ]),
];

const CONFERENCE = [
  scene('Registration', 60, [
    must('Venue and signs', 10),
    must('The empty stage', 5),
    nice('Badges and welcome desk', 10),
    nice('Arrivals', 20),
  ]),
  scene('Keynote', 60, [
    must('Host’s welcome', 5),
    must('Speaker, close', 10),
    must('Speaker with the event’s name', 5),
    must('Full room from the back', 5),
    nice('Audience listening', 10),
    nice('Questions from the floor', 10),
  ]),
  scene('Sponsors', 45, [
    must('Each stand, with visitors', 25),
    nice('Demonstrations', 10),
    nice('Logos in place', 10),
  ]),
  scene('Sessions', 90, [
    must('Whole panel', 10),
    must('Each panellist', 15),
    must('Each breakout room', 30),
    nice('Speaker portraits', 20),
  ]),
  scene('Closing', 30, [must('Awards and handshakes', 15), must('The organising team', 10)]),
  scene('Reception', 60, [
    nice('Food and drink, untouched', 10),
    nice('People talking', 25),
    nice('Words to camera', 20),
  ]),
];

export const STARTER_SHOT_LISTS: readonly ShotListFields[] = [
  { name: 'Wedding', scenes: WEDDING },
  { name: 'Conference', scenes: CONFERENCE },
];
