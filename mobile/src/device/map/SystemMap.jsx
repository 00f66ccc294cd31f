import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { METRES_PER_DEGREE } from '@tcb/domain/geography';
import { colors, tones } from '../../constants/theme';
import { frameAround, metresPerDegreeEast } from './framing';

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function regionAround(items) {
    if (items.length === 0) return null;
    const frame = frameAround(items);
    return {
        ...coordinateOf(frame),
        latitudeDelta: Math.min(frame.heightM / METRES_PER_DEGREE, 2 * (90 - Math.abs(frame.lat))),
        longitudeDelta: Math.min(frame.widthM / metresPerDegreeEast(frame.lat), 359),
    };
}

export function SystemMap({ areas, pins, onPick }) {
    const map = useRef(null);
    const [isReady, setIsReady] = useState(false);
    const described = JSON.stringify(regionAround([...areas, ...pins]));
    const region = useMemo(() => JSON.parse(described), [described]);
    // The view follows what it shows, but does not jump from under someone who picks a spot or looks around.
    const isHeld = useRef(false);
    const isPicker = Boolean(onPick);

    useEffect(() => {
        if (isReady && region && !isHeld.current) map.current.animateToRegion(region);
        if (isPicker) isHeld.current = false;
    }, [isReady, region, isPicker]);

    function pick({ nativeEvent: { coordinate } }) {
        isHeld.current = true;
        onPick({ lat: coordinate.latitude, lng: coordinate.longitude });
    }

    return (
        <MapView
            ref={map}
            style={StyleSheet.absoluteFill}
            initialRegion={region ?? undefined}
            userInterfaceStyle="light"
            // Android's toolbar offers directions.
            toolbarEnabled={false}
            pitchEnabled={false}
            rotateEnabled={false}
            onMapReady={() => setIsReady(true)}
            onPress={onPick && pick}
            onPoiClick={onPick && pick}
            onPanDrag={isPicker ? undefined : () => (isHeld.current = true)}
        >
            {areas.map((area) => (
                <Fragment key={area.id}>
                    <Circle
                        center={coordinateOf(area)}
                        radius={area.radiusM}
                        fillColor={`${colors.accent}33`}
                        strokeColor={colors.primary}
                    />
                    <Marker coordinate={coordinateOf(area)} title={area.name} pinColor={colors.primary} />
                </Fragment>
            ))}
            {pins.map((pin) => (
                <Marker key={pin.id} coordinate={coordinateOf(pin)} title={pin.name} pinColor={tones.green.ink} />
            ))}
        </MapView>
    );
}
