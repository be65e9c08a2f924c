import type { LightShow } from '@shared/domain/lightShow';

type Gradient = readonly [string, string, ...string[]];

/** What each choice looks like in the water, the same in both themes. These fills never carry text. */
export const LIGHT_SHOW_GRADIENTS: Record<LightShow, Gradient> = {
  white: ['#FFFFFF', '#E9F1FA'],
  blue: ['#4DA9FF', '#1557E0'],
  green: ['#45DE8B', '#0C9C57'],
  red: ['#FF6B61', '#D61F2C'],
  magenta: ['#FF6BD6', '#BE1BAF'],
  party: ['#FF3D71', '#FFC53D', '#2FD675', '#2699F5', '#B04BF5'],
  romance: ['#FF9BC7', '#C765E8', '#6C6CF0'],
  caribbean: ['#3EE6A8', '#17BEDB', '#1766E8'],
  american: ['#E5293A', '#F4F7FB', '#1F4FD8'],
  sunset: ['#FFC53D', '#FF6A2B', '#D6228F'],
  royal: ['#1B2FC7', '#6A1FC9', '#0C8F7A'],
};

/** The button that opens the light shows, behind its white icon, and the bar of a change. */
export const LIGHT_SHOW_ACCENT_GRADIENT: Gradient = ['#14B8A6', '#1766E8'];
