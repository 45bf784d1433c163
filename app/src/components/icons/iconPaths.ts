const drawCircle = (centerX: number, centerY: number, radius: number): string =>
  `M${centerX - radius} ${centerY}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

const RING = drawCircle(12, 12, 9);
const CALENDAR = 'M4 6h16v14H4zM4 10.5h16M8 3.5v4M16 3.5v4';
const CLOUD =
  'M7 18.5a4.3 4.3 0 0 1-.6-8.55A6 6 0 0 1 18 11a3.8 3.8 0 0 1-.5 7.5z';
const MAGNIFIER = `${drawCircle(10.5, 10.5, 6.5)}M15.5 15.5l5 5`;
const PAGE = 'M6 3h8l5 5v13H6zM14 3v5h5';
const TRAY = 'M4.5 15v5h15v-5';

/** Outlines on a 24-point grid. Paper and its date picker also ask for these by name. */
export const ICON_PATHS = {
  account: `${drawCircle(12, 8, 4)}M4.5 20.5a7.5 6 0 0 1 15 0`,
  'alert-octagon':
    'M8.3 3h7.4L21 8.3v7.4L15.7 21H8.3L3 15.7V8.3zM9 9l6 6M15 9l-6 6',
  'alert-triangle': 'M12 3.5 21.5 20h-19zM12 10v4.2M12 17v.1',
  'arrow-left': 'M20 12H4.5M11 5.5 4.5 12l6.5 6.5',
  battery: 'M7 5.5h10V21H7zM10 3h4M10 13h4M10 17h4',
  bell: 'M4.5 17.5 6 15v-5a6 6 0 0 1 12 0v5l1.5 2.5zM10 21h4',
  bolt: 'M13.5 2.5 5 13.5h6l-.5 8L19 10.5h-6z',
  calendar: CALENDAR,
  'calendar-blank': CALENDAR,
  'chart-bar': 'M4 20.5h16M6.5 17v-5M12 17V4.5M17.5 17V9',
  'chart-line': 'M4 4v16h16M8 9l4 3.5 3-1.5 4.5 4',
  check: 'M4.5 12.5l5 5 10-11',
  'check-circle': `${RING}M8 12.3l2.8 2.8 5.4-5.8`,
  'chevron-down': 'M6 9l6 6 6-6',
  'chevron-left': 'M15 6l-6 6 6 6',
  'chevron-right': 'M9 6l6 6-6 6',
  'clock-outline': `${RING}M12 7v5l3.5 2`,
  close: 'M6 6l12 12M18 6 6 18',
  cloud: CLOUD,
  'cloud-off': `${CLOUD}M3.5 3.5l17 18`,
  compass: `${RING}M15.5 8.5l-2 5-5 2 2-5z`,
  contrast: `${RING}M12 3v18M12 8h4M12 12h5.5M12 16h4`,
  copy: 'M8.5 8.5h12v12h-12zM15.5 5.5v-2h-12v12h2',
  database:
    'M5 6a7 3 0 1 0 14 0A7 3 0 1 0 5 6v12a7 3 0 0 0 14 0V6M5 12a7 3 0 0 0 14 0',
  delete: 'M4 6.5h16M9.5 3.5h5M6 6.5l1 14h10l1-14M10 10.5v6M14 10.5v6',
  document: `${PAGE}M9.5 13h6M9.5 17h6`,
  download: `${TRAY}M12 4v11M8 11l4 4 4-4`,
  euro: 'M18.5 6.3a7.5 7.5 0 1 0 0 11.4M3.5 10.2H13M3.5 13.8H12',
  eye: `M2.5 12c4.5-8.5 14.5-8.5 19 0-4.5 8.5-14.5 8.5-19 0z${drawCircle(12, 12, 2.5)}`,
  flow: `${drawCircle(12, 5.5, 2.5)}${drawCircle(5.5, 18, 2.5)}${drawCircle(18.5, 18, 2.5)}M12 8v4.5L7.5 16.3M12 12.5l4.5 3.8`,
  globe: `${RING}M3 12h18M12 3c-5 5-5 13 0 18 5-5 5-13 0-18`,
  help: `${RING}M9.5 9.7A2.5 2.5 0 1 1 12 12.3v1.2M12 16.7v.1`,
  home: 'M3 11.5 12 3.5l9 8M5.5 9.5v11h13v-11M10 20.5v-6h4v6',
  info: `${RING}M12 11v5.5M12 7.7v.1`,
  inverter: 'M4.5 3.5h15v17h-15zM8 7.5h8M8 14c1.3-4 2.7-4 4 0s2.7 4 4 0',
  key: `${drawCircle(7.5, 16, 4)}M10.5 13.2 20 4M16.5 7.5l3 3`,
  leaf: 'M6.5 17.5C2.5 9 10 4 20 4c0 10-5 17.5-13.5 13.5zM4 20l10-10',
  lock: 'M5.5 10.5h13v10h-13zM8 10.5V7.5a4 4 0 0 1 8 0v3M12 14.5v2',
  logout: 'M10 4H4.5v16H10M9.5 12H20M16 8l4 4-4 4',
  mail: 'M3 5.5h18v13H3zM3 6.5l9 7 9-7',
  'map-marker': `M12 21.5c-4.5-4.5-7-8-7-11.5a7 7 0 0 1 14 0c0 3.5-2.5 7-7 11.5z${drawCircle(12, 10, 2.3)}`,
  'menu-down': 'M8 10l4 4 4-4',
  'menu-up': 'M8 14l4-4 4 4',
  meter: 'M4.5 3.5h15v17h-15zM7.5 7h9v4.5h-9zM10.5 7v4.5M13.5 7v4.5M9 16.5h6',
  moon: 'M20 14.5A8.5 8.5 0 1 1 9.5 4 7.5 7.5 0 0 0 20 14.5z',
  pause: 'M8.5 5v14M15.5 5v14',
  pencil: 'M4 20l1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5',
  play: 'M7.5 4.5v15L19.5 12z',
  plus: 'M12 5v14M5 12h14',
  position: `${drawCircle(12, 12, 6.5)}${drawCircle(12, 12, 1.8)}M12 2.5v3M12 18.5v3M2.5 12h3M18.5 12h3`,
  pylon: 'M7 21l4-18h2l4 18M5 9V7h14v2M9 12h6l-7.5 7M9 12l7.5 7',
  refresh: 'M19.5 13.5A7.7 7.7 0 1 1 18.5 8M19.5 3.5v5h-5',
  'rotate-left':
    'M16 6.5c7.5 2 7 9.5-7 9.5M12 12.5 8.5 16l3.5 3.5M8 6.5C3 7.5 1.5 11 4 13.5',
  'rotate-right':
    'M8 6.5c-7.5 2-7 9.5 7 9.5M12 12.5l3.5 3.5-3.5 3.5M16 6.5c5 1 6.5 4.5 4 7',
  search: MAGNIFIER,
  share: `${TRAY}M12 15V4M8 8l4-4 4 4`,
  shield:
    'M12 3l7.5 3v6c0 4.5-3.5 7.5-7.5 9-4-1.5-7.5-4.5-7.5-9V6zM9 12l2.2 2.2L15.2 10',
  sliders: `M4 7h8M18 7h2M4 17h2M12 17h8${drawCircle(15, 7, 2.6)}${drawCircle(9, 17, 2.6)}`,
  snow: 'M12 3v18M4.2 7.5l15.6 9M19.8 7.5l-15.6 9M9.5 4.5 12 7l2.5-2.5M9.5 19.5 12 17l2.5 2.5',
  'solar-panel':
    'M5.5 4.5h13l2.5 12H3zM4.3 10.5h15.4M9.8 4.5l-.8 12M14.2 4.5l.8 12M12 16.5v4M8.5 20.5h7',
  star: 'M12 3.5l2.6 5.6 6.1.8-4.5 4.2 1.2 6.1L12 17.2l-5.4 3 1.2-6.1L3.3 9.9l6.1-.8z',
  sun: `${drawCircle(12, 12, 4)}M12 2.5v2.3M12 19.2v2.3M2.5 12h2.3M19.2 12h2.3M5.3 5.3l1.6 1.6M17.1 17.1l1.6 1.6M18.7 5.3l-1.6 1.6M6.9 17.1l-1.6 1.6`,
  undo: 'M8.5 4.5 4 9l4.5 4.5M4 9h10.5a5.5 5.5 0 0 1 0 11H10',
  wifi: 'M2.5 9a14 14 0 0 1 19 0M5.7 12.5a9.5 9.5 0 0 1 12.6 0M9 16a4.7 4.7 0 0 1 6 0M12 19.5v.1',
  'zoom-in': `${MAGNIFIER}M8 10.5h5M10.5 8v5`,
  'zoom-out': `${MAGNIFIER}M8 10.5h5`,
};

export type IconName = keyof typeof ICON_PATHS;
