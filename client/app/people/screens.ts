import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Onboarding: {
    load: () => import('./OnboardingScreen'),
    title: 'people.onboarding.title',
    access: 'work',
  },
  Profile: {
    load: () => import('./ProfileScreen'),
    title: 'people.profile.title',
    hint: 'people.profile.hint',
    access: 'participate',
    icon: 'user',
    tone: 'blue',
  },
  Availability: {
    load: () => import('./AvailabilityScreen'),
    title: 'people.availability.title',
    hint: 'people.availability.hint',
    access: 'work',
    icon: 'sun',
    tone: 'green',
  },
  Team: {
    load: () => import('./TeamScreen'),
    title: 'people.team.title',
    hint: 'people.team.hint',
    access: 'organise',
    icon: 'users',
    tone: 'green',
  },
  NewPerson: {
    load: () => import('./NewPersonScreen'),
    title: 'people.person.add',
    access: 'manage',
  },
  StaffImport: {
    load: () => import('./StaffImportScreen'),
    title: 'staffImport.title',
    access: 'manage',
  },
  Person: {
    load: () => import('./PersonScreen'),
    title: 'people.person.title',
    access: 'organise',
  },
  EditPerson: {
    load: () => import('./EditPersonScreen'),
    title: 'people.person.edit',
    access: 'manage',
  },
  Skills: {
    load: () => import('./SkillsScreen'),
    title: 'people.fields.skills',
    hint: 'people.skills.hint',
    access: 'manage',
    icon: 'award',
    tone: 'violet',
  },
  Roles: {
    load: () => import('./RolesScreen'),
    title: 'people.roles.title',
    hint: 'people.roles.hint',
    access: 'manage',
    icon: 'key',
    tone: 'amber',
  },
};
