import type { Genre } from '../lib/domain';

/** Each is dark enough for white text at a contrast of 4.5:1. */
const GENRE_COLORS: Record<Genre, [start: string, end: string]> = {
  action: ['#b8401a', '#4d1508'],
  adventure: ['#1c7a55', '#0a3024'],
  animation: ['#1d6fb8', '#0c2b52'],
  comedy: ['#96650a', '#432a04'],
  crime: ['#44506b', '#171c29'],
  documentary: ['#13767f', '#072f36'],
  drama: ['#7c3a8f', '#2f1339'],
  family: ['#4a7a1e', '#1b3009'],
  fantasy: ['#5f43c9', '#221650'],
  history: ['#80593a', '#332114'],
  horror: ['#9c1626', '#30060c'],
  music: ['#a82a80', '#420e33'],
  mystery: ['#2f4a8f', '#101a38'],
  romance: ['#bb3558', '#4d1123'],
  science_fiction: ['#2a52c9', '#0d1a4d'],
  thriller: ['#22616b', '#0b2227'],
  war: ['#5f6634', '#232612'],
  western: ['#a8531c', '#45200a'],
};

export function getGenreGradient(genre: Genre): string {
  const [start, end] = GENRE_COLORS[genre];
  return `linear-gradient(150deg, ${start}, ${end})`;
}
