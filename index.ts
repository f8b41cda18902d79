import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from '@/App';
import { createServices } from '@/services/createServices';
import { createStore } from '@/store/store';

void preventAutoHideAsync();

// Made here and not in a component, because Android also starts this file only to draw the widget.
const store = createStore(createServices());

registerRootComponent(() => createElement(App, { store }));
