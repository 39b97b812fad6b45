export interface Palette {
  page: string;
  card: string;
  field: string;
  /** The raised part of a control on a `field` track. */
  thumb: string;
  border: string;
  /** The outline of an unchecked control: at least 3:1 against `card`. */
  outline: string;
  ink: string;
  secondary: string;
  quiet: string;
  /** Text on an `ink`, `danger` or block accent background. */
  inverse: string;
  /** A feature surface that is dark in both colour schemes. */
  panel: string;
  /** Text on `panel` or on a block's solid colour. */
  white: string;
  /** The empty part of an indicator on a block's solid colour. */
  track: string;
  warning: string;
  danger: string;
}

export type ColourToken = keyof Palette;

export const LIGHT_PALETTE: Palette = {
  page: '#f4f2ee',
  card: '#ffffff',
  field: '#ebe7df',
  thumb: '#ffffff',
  border: '#ddd8ce',
  outline: '#979182',
  ink: '#26241f',
  secondary: '#5c594f',
  quiet: '#6b675c',
  inverse: '#ffffff',
  panel: '#26241f',
  white: '#ffffff',
  track: '#ffffff40',
  warning: '#8a5a12',
  danger: '#b3342a',
};

export const DARK_PALETTE: Palette = {
  page: '#161511',
  card: '#211f1a',
  field: '#2e2c25',
  thumb: '#4a463c',
  border: '#3a372e',
  outline: '#7a7567',
  ink: '#f1eee6',
  secondary: '#bdb8aa',
  quiet: '#a6a192',
  inverse: '#161511',
  panel: '#33302a',
  white: '#ffffff',
  track: '#ffffff40',
  warning: '#e3b261',
  danger: '#f2907f',
};
