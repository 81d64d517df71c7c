/** Motocross, inch and FIM enduro spellings of about the same tire. Every group shares one rim. */
const EQUIVALENT_GROUPS = [
  ['60/100-10', '2.50-10'],
  ['60/100-12', '2.50-12'],
  ['60/100-14', '2.50-14'],
  ['70/100-10', '2.75-10'],
  ['70/100-17', '2.75-17'],
  ['70/100-19', '2.75-19'],
  ['80/100-12', '3.00-12'],
  ['90/100-14', '3.50-14'],
  ['90/100-16', '3.50-16'],
  ['80/100-21', '3.00-21', '90/90-21'],
  ['90/100-21', '3.25-21'],
  // 120/90-18 is in no group: it is a narrow tire in FIM sizing and a wide one in motocross sizing.
  ['100/100-18', '4.00-18'],
  ['110/100-18', '4.50-18', '130/90-18'],
  ['120/100-18', '5.10-18', '140/80-18'],
  ['100/90-19', '4.00-19'],
  ['110/90-19', '4.50-19'],
];

/** `size` is in canonical spelling, and is not part of the result. */
export function listEquivalentSizes(size: string): string[] {
  const group = EQUIVALENT_GROUPS.find(sizes => sizes.includes(size)) ?? [];
  return group.filter(otherSize => otherSize !== size);
}
