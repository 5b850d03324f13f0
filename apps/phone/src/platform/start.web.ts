import { registerRootComponent } from 'expo';

// The screens are a file of their own, which the browser compiles on another thread.
void import('../app').then(({ App }) => registerRootComponent(App));
