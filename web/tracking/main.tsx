import { renderPage } from '../shared';
import { TrackingPage } from './components/TrackingPage';

renderPage(<TrackingPage />);
