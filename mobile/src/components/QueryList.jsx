import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../constants/theme';
import { keyboardDismissMode } from '../device/inputs';
import { useAction } from '../hooks/useAction';
import { useFootRoom } from '../hooks/useFootRoom';
import { Awaiting } from './Awaiting';
import { StaleBanner } from './OfflineBanner';

const keyOf = (item) => item.id;

const CardGap = () => <View style={styles.gap} />;

/** Shows the result of `useList`: loading, failed or `empty` states, pull to refresh, and more at the end. */
export function QueryList({ list, renderRow, empty, header, footer, isCards, hasAddButton, ...props }) {
    const refresh = useAction(list.reload);
    const paddingBottom = useFootRoom(hasAddButton);
    // The cache may hold some of the rows before the list has been read.
    const isPartial = !list.isLoaded && list.items.length > 0;
    return (
        <View style={styles.column}>
            {list.isLoaded && list.error && <StaleBanner query={list} />}
            <FlashList
                data={list.items}
                keyExtractor={keyOf}
                renderItem={({ item }) => renderRow(item)}
                ItemSeparatorComponent={isCards ? CardGap : undefined}
                ListHeaderComponent={header}
                ListFooterComponent={isPartial ? <Awaiting query={list} /> : footer}
                ListEmptyComponent={list.isLoaded ? empty : <Awaiting query={list} />}
                onEndReached={list.loadMore}
                onRefresh={refresh.onPress}
                refreshing={refresh.isBusy}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode={keyboardDismissMode}
                maintainVisibleContentPosition={{ disabled: true }}
                contentContainerStyle={{ padding: isCards ? space.lg : space.sm, paddingBottom }}
                {...props}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
    gap: { height: space.md },
});
