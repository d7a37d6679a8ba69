import CompanyDetailsScreen from '../../screens/CompanyDetailsScreen';
import ForgotPasswordScreen from '../../screens/ForgotPasswordScreen';
import OnboardingScreen from '../../screens/OnboardingScreen';
import SignInScreen from '../../screens/SignInScreen';
import SignUpScreen from '../../screens/SignUpScreen';

export const signedOutRoutes = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
};

export const onboardingRoutes = { Onboarding: OnboardingScreen };

export const ownerRoutes = { CompanyDetails: CompanyDetailsScreen };
