export const illustrationColors = {
  tire: '#8E92B3',
  metal: '#C9CCE0',
  engine: '#6F74A0',
  engineShade: '#4A4F80',
  seat: '#565B96',
  plate: '#FFFFFF',
} as const;
