import { useServices } from '../../context/ServicesContext';
import { useCurrentUser } from '../data/useCurrentUser';

/** Returns a function that opens a prefilled e-mail to the support address. */
export function useRequestPro(): () => void {
  const { supportEmail, openUrl } = useServices();
  const { email } = useCurrentUser();

  return () => {
    const subject = encodeURIComponent('Weeklane Pro request');
    const body = encodeURIComponent(`Hello,\r\n\r\nI’d like Pro for my Weeklane account, ${email}.`);
    void openUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`);
  };
}
