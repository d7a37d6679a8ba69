import { useEffect } from 'react';
import { useCommand } from '../../../hooks/useCommand';
import { applySetupLogo } from '../services/companyCommands';

/** Saves the logo that was picked in Company setup, once the company is on this phone. */
export default function SetupLogoReconciler() {
  const applyLogo = useCommand(applySetupLogo);
  useEffect(() => {
    applyLogo();
  }, [applyLogo]);
  return null;
}
