import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import { useCurrentUser } from '../data/useCurrentUser';

/** Returns a function that opens a prefilled e-mail to the support address, or copies that address without a mail app. */
export function useRequestPro(): () => void {
  const { supportEmail, openUrl, copyText } = useServices();
  const { email } = useCurrentUser();
  const showToast = useShowToast();

  async function copySupportEmail(): Promise<void> {
    await copyText(supportEmail);
    showToast({ message: `No mail app found, so we copied ${supportEmail}.` });
  }

  return () => {
    const subject = encodeURIComponent('Weeklane Pro request');
    const body = encodeURIComponent(`Please set up Pro for ${email}.`);
    void openUrl(`mailto:${supportEmail}?subject=${subject}&body=${body}`).catch(copySupportEmail);
  };
}
