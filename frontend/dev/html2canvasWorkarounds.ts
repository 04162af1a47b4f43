/**
 * In a browser, react-native-view-shot captures share cards with html2canvas 1.4. Remove this once
 * it uses a renderer without the three faults below.
 */
export function installHtml2canvasWorkarounds(): void {
  // It measures text baselines with an inline image, which Tailwind's reset turns into a block.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('body > div > span + img { display: inline }');
  document.adoptedStyleSheets.push(styleSheet);

  document.addEventListener(
    'load',
    ({ target }) => {
      if (!(target instanceof HTMLImageElement)) return;
      if (!target.closest('[data-testid="share-card"]')) return;

      // It waits for every image in the document, and an off-screen lazy image never loads.
      for (const image of document.querySelectorAll('img')) image.loading = 'eager';

      // It stretches an image instead of applying `object-fit: cover`.
      const { clientWidth, clientHeight, naturalWidth, naturalHeight } = target;
      const coverScale = Math.max(clientWidth / naturalWidth, clientHeight / naturalHeight);
      Object.assign(target.style, {
        width: `${naturalWidth * coverScale}px`,
        height: `${naturalHeight * coverScale}px`,
        left: `${(clientWidth - naturalWidth * coverScale) / 2}px`,
        top: `${(clientHeight - naturalHeight * coverScale) / 2}px`,
        maxWidth: 'none',
      });
    },
    { capture: true },
  );
}
