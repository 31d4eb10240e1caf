import type * as en from '../../en/refusals/access';

export const refusals: typeof en.refusals = {
  too_many_tries: 'Troppi tentativi. Attendi {{minutes}} min e riprova.',
  sign_in_failed: 'L’accesso non è riuscito. Riprova.',
  provider_unreachable: '{{method}} non è raggiungibile al momento. Riprova tra poco.',
  use_other_method:
    'Questo indirizzo accede già con {{method}}. Continua con {{method}}; poi potrai aggiungere i codici via e-mail.',
  maybe_other_method:
    'Un accesso con {{method}} usa già questo indirizzo. Se è tuo, continua con {{method}}.',
  method_taken: 'Quell’accesso appartiene a un altro account Salver, che fa parte di un’agenzia.',
  last_method: 'Aggiungi un altro metodo di accesso prima di rimuovere questo.',
  account_in_use:
    'Il tuo account fa ancora parte di un’agenzia. Richiedi prima lì la cancellazione.',
  mail_off: 'Questo server non è configurato per inviare e-mail.',
  invite_unknown:
    'Nessun invito ha questo codice. Controllalo o chiedine uno nuovo alla tua agenzia.',
  invite_used: 'Questo invito è già stato usato. Chiedine uno nuovo alla tua agenzia.',
  invite_revoked: 'Questo invito è stato revocato. Chiedine uno nuovo alla tua agenzia.',
  invite_expired: 'Questo invito è scaduto. Chiedine uno nuovo alla tua agenzia.',
  invite_for_another: 'Questo invito è per un’altra persona, e tu fai già parte di {{agency}}.',
  invite_while_inactive:
    'Il tuo profilo in {{agency}} non è più attivo. Chiedi a un responsabile di riattivarlo.',
  invite_for_manager:
    'Un invito non dà mai il ruolo di responsabile. Cambia prima il suo ruolo e ripristinalo dopo l’ingresso.',
};

export const problems: typeof en.problems = {
  bad_country: 'Scegli un paese dall’elenco.',
  bad_currency: 'Scegli una valuta dall’elenco.',
  currency_fixed: 'La valuta è fissa, perché ci sono già paghe chiuse con essa.',
  bad_return_url: 'L’accesso non può tornare a questo indirizzo.',
  bad_code: 'Inserisci le 6 cifre dell’e-mail.',
  wrong_code: 'Il codice non è corretto. Usa quello dell’e-mail più recente.',
  code_expired: 'Questo codice non è più valido. Chiedine uno nuovo.',
  bad_invite_code: 'Un codice di invito ha 8 lettere e cifre, senza 0, 1, I, L né O.',
  single_use_only: 'L’invito per un coordinatore vale per una sola persona.',
};
