import * as Print from 'expo-print';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printHtml(html) {
    try {
        await Print.printAsync({ html });
    } catch (error) {
        // iOS rejects when the dialog is closed without printing.
        if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
}
