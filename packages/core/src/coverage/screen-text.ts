export const COVERAGE_TEXT = {
  progress: (done: number, total: number): string => `${done} of ${total} done`,
  nothingRunning: 'Nothing is running',
  aboutSharing: 'It is on each one’s list until any of them gets it.',
  giveTo: (shots: string): string => `Give ${shots} to`,
  risks: 'Must-gets at risk',
} as const;
