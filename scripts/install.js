import { installIfStale } from './dependencies.js';

installIfStale();
