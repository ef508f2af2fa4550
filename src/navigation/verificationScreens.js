import { DocumentCameraScreen } from '../screens/driver/DocumentCameraScreen';
import { VerificationScreen } from '../screens/driver/VerificationScreen';
import { Stack } from './stack';

export const verificationScreens = (
  <>
    <Stack.Screen name="Verification" component={VerificationScreen} />
    <Stack.Screen name="DocumentCamera" component={DocumentCameraScreen} />
  </>
);
