import { ContractLog } from '@/components/follow-up/ContractLog';
import { useApprenticeship } from '@/components/people/apprenticeship';

export default function FollowUpTab() {
  return <ContractLog contract={useApprenticeship().contract} />;
}
