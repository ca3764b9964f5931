interface IllustrationPaths {
  /** SVG path data, filled with the gradient. */
  silhouette: string;
  /** SVG path data, stroked in white over the silhouette. */
  details?: string;
}

const CLOUD = 'M82 92a19 19 0 0 1-3-37.8 30 30 0 0 1 57-4.2 21 21 0 0 1 1 42z';

const paths = {
  sunrise: { silhouette: 'M64 103a46 46 0 0 1 92 0z' },
  chat: {
    silhouette:
      'M88 32h44a16 16 0 0 1 16 16v18a16 16 0 0 1-16 16h-30l-16 13v-13a16 16 0 0 1-14-16V48a16 16 0 0 1 16-16z',
    details: 'M92 50h36M92 64h22',
  },
  notes: {
    silhouette: 'M92 24h28l18 18v42a10 10 0 0 1-10 10H92a10 10 0 0 1-10-10V34a10 10 0 0 1 10-10z',
    details: 'M96 50h16M96 63h28M96 76h28',
  },
  mail: {
    silhouette:
      'M82 38h56a10 10 0 0 1 10 10v35a10 10 0 0 1-10 10H82a10 10 0 0 1-10-10V48a10 10 0 0 1 10-10z',
    details: 'M85 52l25 18 25-18',
  },
  search: {
    silhouette: 'M104 27a28 28 0 1 0 15.5 51.3l15 15a6 6 0 0 0 8.5-8.5l-15-15A28 28 0 0 0 104 27z',
    details: 'M104 39a16 16 0 1 0 0 32 16 16 0 0 0 0-32z',
  },
  memories: {
    silhouette:
      'M110 20a27 27 0 0 0-17 48c3 3 5 6 5 11h24c0-5 2-8 5-11a27 27 0 0 0-17-48zM99 84h22v3a8 8 0 0 1-8 8h-6a8 8 0 0 1-8-8z',
    details: 'M101 48l9 8 9-8M110 56v14',
  },
  calendar: {
    silhouette:
      'M86 32h4v-4a4 4 0 0 1 8 0v4h24v-4a4 4 0 0 1 8 0v4h4a10 10 0 0 1 10 10v42a10 10 0 0 1-10 10H86a10 10 0 0 1-10-10V42a10 10 0 0 1 10-10z',
    details: 'M88 49h44M98 70l9 9 16-16',
  },
  offline: { silhouette: CLOUD, details: 'M99 57l20 20M119 57l-20 20' },
  error: { silhouette: CLOUD, details: 'M108 48v19M108 78v1' },
} satisfies Record<string, IllustrationPaths>;

export type IllustrationName = keyof typeof paths;

export const illustrationPaths: Record<IllustrationName, IllustrationPaths> = paths;
