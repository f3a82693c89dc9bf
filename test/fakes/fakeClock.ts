/** Monday 1 March 2027 at noon, in the test process's time zone. */
const DEFAULT_TIME = new Date(2027, 2, 1, 12).getTime();

export function createFakeClock(initialTime = DEFAULT_TIME) {
  let time = initialTime;
  return {
    getTime: () => time,
    setTime(nextTime: number) {
      time = nextTime;
    },
  };
}
