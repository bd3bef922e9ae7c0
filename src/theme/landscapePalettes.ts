export interface LandscapePalette {
  /** From the top of the sky to the horizon. */
  sky: readonly [string, string];
  /** From the farthest ridge to the nearest. */
  ridges: readonly [string, string, string];
  isNight?: boolean;
}

/** The colors of drawn covers. Like photos, they are the same in both themes. */
export const landscapePalettes: readonly LandscapePalette[] = [
  { sky: ['#BFE3FF', '#F3F8E2'], ridges: ['#B4DDC0', '#7FC29B', '#3E8A71'] },
  { sky: ['#FFD8B8', '#F9A8B6'], ridges: ['#C598CB', '#8B7BC8', '#55509E'] },
  { sky: ['#FFE7B3', '#FFC590'], ridges: ['#EFB083', '#D68A66', '#95584E'] },
  { sky: ['#A9DDF0', '#FDF0DA'], ridges: ['#9CCFD9', '#5AA5BF', '#2E6A8E'] },
  { sky: ['#CBD2FF', '#FDE4F0'], ridges: ['#BDB9F2', '#8F94E6', '#5560BE'] },
  { sky: ['#FFC9C2', '#FFF0D2'], ridges: ['#D9D49B', '#A3B877', '#5B8058'] },
  { sky: ['#2C2F6E', '#B76DA5'], ridges: ['#64508F', '#3D3B7A', '#202252'], isNight: true },
  { sky: ['#14294F', '#4FA3A8'], ridges: ['#33748A', '#20506E', '#112D4A'], isNight: true },
];
