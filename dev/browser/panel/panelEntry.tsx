import {createRoot} from 'react-dom/client';
import {colors} from '../../../src/theme';
import {Preview} from './Preview';
import {startGpsPlayer} from './startGpsPlayer';

for (const [name, value] of Object.entries(colors)) {
  document.documentElement.style.setProperty(`--${name}`, value);
}
createRoot(document.getElementById('root') as HTMLElement).render(
  <Preview player={startGpsPlayer()} />,
);
