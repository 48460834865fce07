@import './desk.css';
@import './handset.css';
@import './controls.css';
@import './guide.css';
@import './watch.css';
