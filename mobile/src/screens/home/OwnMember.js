import { membersApi } from '../../api/members';
import { useOne } from '../../hooks/useQuery';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Every check of rights needs my own record, so it is cached even where the whole directory does not fit. */
export function OwnMember() {
    useOne(membersApi.one(useWorkspace().memberId));
    return null;
}
