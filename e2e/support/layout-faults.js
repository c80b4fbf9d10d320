/** Runs in the page. Measures the front screen or sheet, and lists what does not fit as `{kind, what}`. */
export function findLayoutFaults() {
  const SLACK = 1.5;
  const LEAST_SCROLLING_ROOM = 140;
  const faults = [];
  const nameOf = node => (node.ariaLabel || node.textContent).slice(0, 60);
  const report = (kind, node, more = '') => faults.push({ kind, what: `"${nameOf(node)}"${more}` });

  const layer = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const isShown = node =>
    node.checkVisibility({ opacityProperty: true }) && !node.closest('[aria-hidden=true]');
  const elements = [...layer.querySelectorAll('*')].filter(isShown);
  const lineage = node => (node && node !== document.body ? [node, ...lineage(node.parentElement)] : []);
  const scrolls = (node, axis) => /auto|scroll/.test(getComputedStyle(node)[`overflow${axis}`]);
  const sticksOutX = (inner, outer) => inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
  const sticksOutY = (inner, outer) => inner.top < outer.top - SLACK || inner.bottom > outer.bottom + SLACK;

  /** The ink of each line. A font's own box is taller, and runs into its neighbours harmlessly. */
  function linesOf(text, from = 0, to = text.length) {
    const range = new Range();
    range.setStart(text, from);
    range.setEnd(text, to);
    const half = parseFloat(getComputedStyle(text.parentElement).fontSize) * 0.35;
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, height }) => ({
        left,
        right,
        top: top + height / 2 - half,
        bottom: top + height / 2 + half,
      }));
  }

  const words = elements
    .filter(element => !element.matches('textarea'))
    .flatMap(element => [...element.childNodes].filter(node => node.data?.trim()))
    .flatMap(text =>
      [...text.data.matchAll(/[^\s/–-]+/g)].map(({ 0: word, index }) => ({
        word,
        owner: text.parentElement,
        lines: linesOf(text, index, index + word.length),
      })),
    );

  const inSight = [];
  for (const { word, owner, lines } of words) {
    const own = owner.closest('[dir]').dir === 'auto';
    const boxes = lineage(owner);
    const pane = boxes.findIndex(box => scrolls(box, 'X') || scrolls(box, 'Y'));
    const escapes = box =>
      lines.some(line => [sticksOutX, sticksOutY].some(out => out(line, box.getBoundingClientRect())));
    // A person's own words may end in an ellipsis, as in a chat's preview. The app's may not.
    const shortened = getComputedStyle(owner).textOverflow === 'ellipsis' && escapes(owner);
    if (shortened && own) continue;
    const holds = box => {
      const { overflowX, backgroundColor } = getComputedStyle(box);
      return overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
    };
    if ((pane < 0 ? boxes : boxes.slice(0, pane)).filter(holds).some(escapes)) report('clipped', owner);
    if (!own && lines.some(line => line.top > lines[0].bottom)) report('clipped', owner, ` splits "${word}"`);
    inSight.push(...lines.map(line => ({ ...line, owner, pane: boxes[pane] })));
  }

  const meet = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  inSight.forEach((line, index) => {
    const other = inSight
      .slice(index + 1)
      .find(next => next.owner !== line.owner && next.pane === line.pane && meet(line, next));
    if (other) report('overlap', line.owner, ` and "${nameOf(other.owner)}"`);
  });

  const screen = { left: 0, right: window.innerWidth };
  const overflowing = elements.filter(
    element =>
      sticksOutX(element.getBoundingClientRect(), screen) &&
      !lineage(element.parentElement).some(box => scrolls(box, 'X')),
  );
  for (const element of overflowing) {
    if (!overflowing.includes(element.parentElement)) report('sideways', element);
  }
  const panes = elements.filter(element => scrolls(element, 'Y') && !element.matches('textarea'));
  for (const pane of panes) {
    if (pane.scrollWidth > pane.clientWidth + SLACK) report('sideways', pane);
    const squeezed =
      pane.scrollHeight > pane.clientHeight + SLACK && pane.clientHeight < LEAST_SCROLLING_ROOM;
    if (squeezed && pane.querySelector('button, input, textarea'))
      report('reach', pane, ` scrolls in ${pane.clientHeight} points`);
  }

  const offsets = elements.map(element => [element, element.scrollLeft, element.scrollTop]);
  const restore = () =>
    offsets.forEach(([element, scrollLeft, scrollTop]) => Object.assign(element, { scrollLeft, scrollTop }));
  for (const control of elements.filter(element => element.matches('button, [role=radio], [role=tab]'))) {
    // Only what a finger can scroll is scrolled.
    for (const box of lineage(control.parentElement)) {
      const [inner, outer] = [control, box].map(node => node.getBoundingClientRect());
      const upright = getComputedStyle(box).transform.startsWith('matrix(1, 0, 0, -1') ? -1 : 1;
      if (scrolls(box, 'Y'))
        box.scrollTop += upright * (inner.y + inner.height / 2 - outer.y - outer.height / 2);
      if (scrolls(box, 'X')) box.scrollLeft += inner.x - outer.x;
    }
    const { x, y, width, height } = control.getBoundingClientRect();
    const hit = document.elementFromPoint(x + width / 2, y + height / 2);
    // A disabled control lets taps through to what holds it.
    if (!control.contains(hit) && !(control.ariaDisabled && hit?.contains(control))) report('reach', control);
  }
  restore();
  return faults;
}
