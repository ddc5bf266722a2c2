import { cleanup } from '@testing-library/react-native/pure';

// The library's own hook yields to the event loop first, and a timer that fires then renders outside `act`.
afterEach(cleanup);
