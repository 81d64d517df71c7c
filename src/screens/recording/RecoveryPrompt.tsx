export function RecoveryPrompt(): null {
  return null;
}
