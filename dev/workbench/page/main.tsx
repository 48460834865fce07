import { renderPage } from '../../../web/shared';
import './styles/index.css';
import { Workbench } from './Workbench';

renderPage(<Workbench />);
