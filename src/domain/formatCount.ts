// Creating a formatter is slow in Hermes on Android.
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${NUMBER_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}
