import { bicycle } from 'ionicons/icons';

import { Notice, renderPage } from '../shared';

renderPage(<Notice icon={bicycle} heading="h1" title="Your order" />);
