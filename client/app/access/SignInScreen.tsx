import { screenUrl } from '@salver/core/screens';
import type { ReactNode } from 'react';
import { SignInLayout } from '@/components/access/SignInLayout';
import { useParams } from '@/hooks/useParams';

export default function SignInScreen(): ReactNode {
  const { next } = useParams('SignIn');
  return <SignInLayout returnPath={next ?? screenUrl('SignIn')} />;
}
