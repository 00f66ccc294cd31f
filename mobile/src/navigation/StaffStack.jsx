import { staffLayout } from './features/staff';
import { WorkspaceStack } from './WorkspaceStack';

export const StaffStack = ({ workspace }) => <WorkspaceStack workspace={workspace} layout={staffLayout} />;
