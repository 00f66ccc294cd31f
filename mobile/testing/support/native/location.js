jest.mock('expo-location', () => require('../position').locationModule);

jest.mock('react-native-maps', () => {
    const { Component, createElement } = require('react');
    class MapView extends Component {
        animateToRegion() {}
        render = () => createElement('MapView', { testID: 'system-map', ...this.props });
    }
    return { __esModule: true, default: MapView, Circle: 'MapCircle', Marker: 'MapMarker' };
});

const { phonePosition } = require('../position');

beforeEach(() => phonePosition.reset());
