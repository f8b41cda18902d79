export function onDismissKey(dismiss: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape') dismiss();
  };
  // Text inputs stop their key events, so this listens on the way down.
  document.addEventListener('keydown', onKey, true);
  return () => document.removeEventListener('keydown', onKey, true);
}

export function takeFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  // The opener is inert until the sheet has gone, and another sheet may have the focus by then.
  return () =>
    requestAnimationFrame(
      () => document.activeElement === document.body && opener?.focus({ preventScroll: true }),
    );
}
