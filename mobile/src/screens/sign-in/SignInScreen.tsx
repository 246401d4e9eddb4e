import { publicPaths } from '@wirehand/core';
import { openBrowserAsync } from 'expo-web-browser';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { FormScrollView } from '../../components/ui/FormScrollView';
import { GradientView } from '../../components/ui/GradientView';
import { Column, layoutStyles, Row } from '../../components/ui/layout';
import { Touchable } from '../../components/ui/Touchable';
import { getServerUrl } from '../../services/app-services';
import { FIXED_COLORS, RADII, RAISED_SHADOW, SPACING } from '../../theme/tokens';
import { CodeForm } from './CodeForm';
import { type CodeRequest, CredentialsForm, type SignInMode } from './CredentialsForm';

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);

  function changeMode(newMode: SignInMode, typedEmail: string): void {
    setMode(newMode);
    setEmail(typedEmail);
    setCodeRequest(null);
  }

  return (
    <GradientView hasCircles style={layoutStyles.fill}>
      <KeyboardAvoidingView role="main" behavior="padding" style={layoutStyles.fill}>
        <FormScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingTop: insets.top + 20, paddingBottom: insets.bottom + 20 },
          ]}
        >
          <Column align="center" gap={6}>
            <View style={styles.logoFrame}>
              <Logo size={72} />
            </View>
            <AppText role="heading" variant="title" color="onGradient">
              Wirehand
            </AppText>
            <AppText color="onGradient" align="center">
              An extra pair of hands for C-10 shops.
            </AppText>
          </Column>
          <Card style={styles.card}>
            {codeRequest ? (
              <CodeForm
                request={codeRequest}
                onChangeEmail={() => changeMode(mode, codeRequest.email)}
              />
            ) : (
              <CredentialsForm
                key={mode}
                mode={mode}
                initialEmail={email}
                onChangeMode={changeMode}
                onCodeSent={setCodeRequest}
              />
            )}
          </Card>
          <Row justify="center" gap={24}>
            <Touchable role="link" onPress={() => openBrowserAsync(getServerUrl(publicPaths.help))}>
              <AppText variant="label" color="onGradient">
                Help
              </AppText>
            </Touchable>
            <Touchable
              role="link"
              onPress={() => openBrowserAsync(getServerUrl(publicPaths.privacy))}
            >
              <AppText variant="label" color="onGradient">
                Privacy
              </AppText>
            </Touchable>
          </Row>
        </FormScrollView>
      </KeyboardAvoidingView>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 20,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: SPACING.page,
  },
  logoFrame: {
    borderWidth: 2,
    borderColor: FIXED_COLORS.onGradient,
    borderRadius: RADII.dialog,
    boxShadow: RAISED_SHADOW,
  },
  card: { gap: 14, padding: 20, borderRadius: RADII.dialog, boxShadow: RAISED_SHADOW },
});
