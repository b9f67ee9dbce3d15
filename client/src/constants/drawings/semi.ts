const WHEELS = [4, 10, 20.5, 26.5, 42.5];

/** The app's truck, twice as wide as it is high. */
export function semiSvg(colour: string): string {
  const wheels = WHEELS.map((x) => `<circle cx="${x}" cy="19.3" r="1.9"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 48 24" fill="${colour}">
<path fill-rule="evenodd" d="M0 2h27v12.5H0zM29 4q0-1 1-1h2.5q3.5.4 5.5 4l1.7 3.8 6 .7q1.3.2 1.3 1.5v3h1v2.5h-1.8a3.8 3.8 0 0 0-7.4 0H30.2a3.8 3.8 0 0 0-1.2-2.1zM34 7.3v3.5h3.9l-1.6-3.5z"/>
<path d="M2 14h10v2H2zM21.5 14h4v2h-4zM18 15.2h12v1.3H18z"/>
<g fill="none" stroke="${colour}" stroke-width="1.9">${wheels}</g></svg>`;
}
