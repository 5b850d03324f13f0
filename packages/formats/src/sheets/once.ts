/** Works each answer out once. A long list repeats a few times of day, and time zone arithmetic is slow. */
export function once<From, To>(work: (from: From) => To): (from: From) => To {
  const answers = new Map<From, To>();
  return (from) => {
    if (!answers.has(from)) answers.set(from, work(from));
    return answers.get(from) as To;
  };
}
