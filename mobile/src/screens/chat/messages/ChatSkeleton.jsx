import { StyleSheet } from 'react-native';
import { Bone, Skeleton } from '../../../components/LoadingRows';
import { radii, sizes } from '../../../constants/theme';

const BUBBLES = [
    ['60%', 'flex-start'],
    ['45%', 'flex-start'],
    ['55%', 'flex-end'],
    ['70%', 'flex-start'],
    ['35%', 'flex-end'],
];

export const ChatSkeleton = () => (
    <Skeleton style={styles.skeleton}>
        {BUBBLES.map(([width, alignSelf]) => (
            <Bone key={width} width={width} alignSelf={alignSelf} height={sizes.touch} borderRadius={radii.bubble} />
        ))}
    </Skeleton>
);

const styles = StyleSheet.create({
    skeleton: { flex: 1, justifyContent: 'flex-end' },
});
