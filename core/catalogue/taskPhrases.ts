import {splitIntoWords} from '../text/words';

/** A task gets the phrases of every rule that it matches. */
const TASK_RULES: [pattern: RegExp, phrases: string[]][] = [
  [/(gear|gearbox|transmission) oil/, ['gear oil']],
  [/^(change )?(the )?oil( change| and filter|$)|(engine|motor) oil/, ['engine oil', 'oil filter']],
  [/oil (filter|screen)/, ['oil filter', 'oil screen']],
  [/air filter/, ['air filter']],
  [/(fuel|tank) (filter|screen)/, ['fuel filter', 'fuel screen']],
  [/piston|top end/, ['piston', 'top end gasket']],
  [/crank|bottom end/, ['crank', 'connecting rod']],
  [/(cam|timing) chain/, ['cam chain', 'timing chain']],
  [/valve clearance|valves|shim/, ['valve shim']],
  [/power valve/, ['power valve']],
  [/reed/, ['reed']],
  [/spark plug/, ['spark plug']],
  [/clutch(?! fluid)/, ['clutch plate', 'clutch spring']],
  [/coolant/, ['coolant']],
  [/silencer|muffler|repack/, ['packing']],
  [/(brake|clutch) fluid/, ['brake fluid', 'clutch fluid']],
  [/\bpads?\b/, ['brake pad']],
  [/sprocket/, ['sprocket', 'drive chain']],
  [/chain.*(slack|lube)|(lube|adjust|clean).*chain/, ['chain lube']],
  [/fork/, ['fork oil', 'fork seal', 'fork bushing']],
  [/shock/, ['shock oil', 'shock seal']],
  [
    /pivot|linkage|swingarm|steering/,
    ['grease', 'linkage', 'swingarm bearing', 'steering bearing'],
  ],
  [/wheel bearing/, ['wheel bearing']],
  [/spoke|rim lock/, ['spoke', 'rim lock']],
];

const IGNORED_WORDS = new Set(
  'a adjust and change check clean fit inspect new of or renew replace service the'.split(' '),
);

/**
 * Returns the search phrases for the parts that a maintenance task uses. Any one of them is a
 * match.
 */
export function listTaskPhrases(task: string): string[] {
  const words = splitIntoWords(task.replaceAll('&', ' and '));
  const text = words.join(' ');
  const phrases = TASK_RULES.flatMap(([pattern, rulePhrases]) =>
    pattern.test(text) ? rulePhrases : [],
  );
  if (phrases.length > 0) {
    return [...new Set(phrases)];
  }
  return [words.filter(word => !IGNORED_WORDS.has(word)).join(' ')];
}
