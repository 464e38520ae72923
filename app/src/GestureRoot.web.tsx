// Only the phone's bottom sheets use the gesture handler, which would double the web's entry script.
export { Fragment as GestureRoot } from 'react';
