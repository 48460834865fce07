import './console.css';

import { renderPage } from '../shared';
import { Console } from './Console';

renderPage(<Console />);
