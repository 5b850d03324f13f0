export const COVERAGE_TEXT = {
  progress: (done: number, total: number): string => `${done} of ${total} done`,
  nothingRunning: 'Nothing is running',
  giveTo: (shots: string): string => `Give ${shots} to`,
  risks: 'Must-gets at risk',
} as const;
