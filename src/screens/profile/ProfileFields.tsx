import {useState, type ReactElement} from 'react';
import {Keyboard, View} from 'react-native';
import type {z} from 'zod';
import {LinkButton} from '../../components/Button';
import {Chip, ChipRow, ToggleChip} from '../../components/Chip';
import {Field, SelectField} from '../../components/Field';
import {FadeIn} from '../../components/Motion';
import {Stack} from '../../components/Stack';
import {TextField} from '../../components/TextField';
import {profileFormSchema, QUALIFICATIONS, RANKS, type Profile} from '../../domain/profile';
import {useForm, type Form} from '../shared/useForm';

export type ProfileForm = Form<z.input<typeof profileFormSchema>, z.output<typeof profileFormSchema>>;

export function useProfileForm(profile: Profile): ProfileForm {
  return useForm(profileFormSchema, () => ({
    name: profile.name,
    judgeId: profile.judgeId ?? '',
    rank: profile.rank,
    qualifications: profile.qualifications,
    otherQualification: profile.otherQualification ?? '',
    email: profile.email ?? '',
  }));
}

function RankField({form}: {form: ProfileForm}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <SelectField
      label="Rank"
      value={form.values.rank}
      icon={isExpanded ? 'chevronUp' : 'chevronDown'}
      isExpanded={isExpanded}
      onPress={() => {
        Keyboard.dismiss();
        setIsExpanded(!isExpanded);
      }}
    >
      {isExpanded && (
        <FadeIn>
          <View role="radiogroup" aria-label="Rank">
            <ChipRow>
              {RANKS.map(rank => (
                <Chip
                  key={rank}
                  role="radio"
                  aria-checked={rank === form.values.rank}
                  label={rank}
                  tone={rank === form.values.rank ? 'accent' : null}
                  onPress={() => {
                    form.setValues({rank});
                    setIsExpanded(false);
                  }}
                />
              ))}
            </ChipRow>
          </View>
        </FadeIn>
      )}
    </SelectField>
  );
}

function QualificationFields({form}: {form: ProfileForm}): ReactElement {
  const {qualifications, otherQualification} = form.values;
  const [isExpanded, setIsExpanded] = useState(qualifications.length > 0 || otherQualification !== '');
  if (!isExpanded) {
    return <LinkButton label="Add qualifications" icon="plus" onPress={() => setIsExpanded(true)} />;
  }
  return (
    <FadeIn>
      <Stack>
        <Field label="Qualifications" isOptional hint="They print beside your rank.">
          <ChipRow>
            {QUALIFICATIONS.map(qualification => (
              <ToggleChip
                key={qualification}
                label={qualification}
                isChecked={qualifications.includes(qualification)}
                onChange={isChecked =>
                  form.setValues({
                    qualifications: QUALIFICATIONS.filter(item =>
                      item === qualification ? isChecked : qualifications.includes(item),
                    ),
                  })
                }
              />
            ))}
          </ChipRow>
        </Field>
        <TextField
          label="Other qualification"
          isOptional
          autoCapitalize="words"
          {...form.bindTextField('otherQualification')}
        />
      </Stack>
    </FadeIn>
  );
}

export function ProfileFields({form}: {form: ProfileForm}): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...form.bindTextField('name', 'judgeId')}
      />
      <TextField
        label="Judge ID"
        isOptional
        placeholder="A1234"
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.bindTextField('judgeId', 'email')}
      />
      <RankField form={form} />
      <TextField
        label="E-mail"
        isOptional
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        {...form.bindTextField('email')}
      />
      <QualificationFields form={form} />
    </>
  );
}
