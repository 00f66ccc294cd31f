import { useTranslation } from 'react-i18next';
import { accountApi } from '../../api/account';
import { AppText } from '../../components/AppText';
import { Awaiting } from '../../components/Awaiting';
import { Sheet } from '../../components/Sheet';
import { colors } from '../../constants/theme';
import { useAccountCall } from '../../hooks/useAccountCall';

const ISSUE_CODE = accountApi.issueSignInCode();

export function SignInCodeSheet({ onClose }) {
    const { t } = useTranslation();
    const issued = useAccountCall(ISSUE_CODE);
    return (
        <Sheet title={t('account.otherDevice')} onClose={onClose}>
            <AppText>{t('account.otherDeviceHow')}</AppText>
            {issued.isLoaded ? (
                <AppText variant="display" color={colors.primary} isCentered selectable>
                    {issued.answer.code}
                </AppText>
            ) : (
                <Awaiting query={issued} />
            )}
        </Sheet>
    );
}
