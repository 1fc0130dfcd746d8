import type { importFile as english } from '../en/importFile';
import type { Translation } from '../translation';

export const importFile: Translation<typeof english> = {
  link: 'Importer depuis une autre app',
  heading: 'Importer',
  fileType: 'CSV',
  pickAnother: 'Choisir un autre fichier',
  reading: 'Comparaison du fichier avec le catalogue…',
  start: {
    title: 'Retrouvez votre collection',
    message:
      'Exportez-la en CSV depuis votre app actuelle, puis choisissez le fichier. Rien à rescanner.',
    apps: 'Exports compatibles',
    spreadsheet: 'Votre tableur',
    tips: {
      columns: 'Incluez codes-barres et formats pour un meilleur résultat',
      preview: 'Vous vérifiez chaque ligne avant l’ajout',
      privacy: 'Notre serveur lit le fichier et n’en garde rien',
    },
    pick: 'Choisir un fichier CSV',
    limits: 'Jusqu’à {{maxRowCount, number}} lignes et {{maxMegabytes}}\u00a0Mo',
  },
  refusals: {
    too_large: {
      title: 'Ce fichier est trop volumineux',
      message:
        'La limite est de {{maxMegabytes}}\u00a0Mo. Exportez-le sans les colonnes longues, comme les synopsis, ou découpez-le en plusieurs fichiers.',
    },
    too_many_rows: {
      title: 'Ce fichier a trop de lignes',
      message:
        'La limite est de {{maxRowCount, number}} lignes. Découpez-le en plusieurs fichiers et importez-les tour à tour.',
    },
    not_csv: {
      title: 'Ce n’est pas un fichier CSV',
      message:
        'Dans votre app ou votre tableur, choisissez Exporter ou Enregistrer sous, puis CSV.',
    },
    missing_columns: {
      title: 'Ni titre ni code-barres',
      message: 'La première ligne doit nommer les colonnes, dont une colonne Titre ou Code-barres.',
    },
    empty: {
      title: 'Ce fichier est vide',
      message: 'Vérifiez que vos disques sont sélectionnés, puis refaites l’export.',
    },
    unreadable: {
      title: 'Ce fichier n’a pas pu être ouvert',
      message:
        'S’il est stocké en ligne, téléchargez-le sur cet appareil et choisissez-le à nouveau.',
    },
    offline: {
      title: 'L’import nécessite une connexion',
      message: 'Votre fichier est comparé au catalogue en ligne.',
    },
    busy: {
      title: 'Trop de fichiers à la suite',
      message: 'Patientez une minute, puis réessayez.',
    },
    unreachable: {
      title: 'Le catalogue ne répond pas',
      message: 'Rien n’a été ajouté. Vérifiez votre connexion et réessayez.',
    },
  },
  questions: {
    missingColumns: {
      barcode: 'Ce fichier n’a pas de colonne code-barres',
      format: 'Ce fichier n’a pas de colonne format',
      both: 'Ce fichier n’a ni code-barres ni format',
    },
    advice:
      'Un nouvel export avec ces deux colonnes permettra de retrouver vos éditions exactes. Vous pouvez aussi continuer avec ce fichier.',
    format_one: '{{count, number}} ligne n’a pas de format. Lequel choisir\u00a0?',
    format_other: '{{count, number}} lignes n’ont pas de format. En choisir un pour toutes\u00a0?',
    noFormat: 'Ne pas importer ces lignes',
    date: 'Dans votre fichier, que signifie {{date}}\u00a0?',
    day_first: 'Jour en premier',
    month_first: 'Mois en premier',
    noDate: 'Laisser ces dates vides',
    unanswered_one: 'Encore {{count}} question',
    unanswered_other: 'Encore {{count}} questions',
    continue: 'Voir l’aperçu',
  },
  summary_one: 'disque à ajouter, sur {{rows}}',
  summary_other: 'disques à ajouter, sur {{rows}}',
  rowCount_one: '{{count, number}} ligne',
  rowCount_other: '{{count, number}} lignes',
  filters: {
    all: 'Tout',
    review: 'À vérifier',
    matched: 'Reconnus',
    manual: 'Manuels',
    owned: 'Déjà possédés',
    duplicate: 'Doublons',
    skipped: 'Ignorés',
    rejected: 'Refusés',
  },
  rowGroups: {
    matched: 'Reconnu',
    manual: 'Saisie manuelle',
    owned: 'Déjà possédé',
    duplicate: 'Doublon',
    skipped: 'Ignoré',
    rejected: 'Refusé',
  },
  line: 'Ligne {{line}}',
  untitled: 'Sans titre',
  matchedBy: {
    id: 'La même édition que dans votre export',
    barcode: 'Trouvé par son code-barres',
    title: 'Trouvé par son titre et son format',
  },
  linkedTo: 'Lié à {{titles}}',
  unlinked: 'Non lié au catalogue',
  repeats: 'Même disque qu’à la ligne {{line}}',
  matches: {
    certain: 'Déjà dans votre collection',
    likely: 'Sans doute votre exemplaire\u00a0: {{item}}',
    possible: 'Vous l’avez peut-être déjà\u00a0: {{item}}',
    other_edition: 'Vous l’avez aussi dans {{item}}',
    hidden:
      'Il est sur cet appareil, hors de votre compte. Vous pouvez l’y ajouter dans les Réglages.',
  },
  reasons: {
    extra_cells:
      'Cette ligne a plus de cellules que l’en-tête. Il manque peut-être des guillemets autour d’une virgule ou d’un point-virgule.',
    missing_title: 'Ni titre, ni code-barres connu du catalogue',
    missing_format: 'Aucun format\u00a0: DVD, Blu-ray ou 4K',
    not_owned: 'Non possédé\u00a0: «\u00a0{{value}}\u00a0»',
    not_a_video: 'Ni un film ni une série\u00a0: «\u00a0{{value}}\u00a0»',
    unsupported_format: 'Ni DVD, ni Blu-ray, ni 4K\u00a0: «\u00a0{{value}}\u00a0»',
    repeated_row: 'Même disque qu’à une ligne précédente',
    unknown_barcode: 'Son code-barres n’est pas au catalogue',
    ambiguous_barcode: 'Plusieurs éditions ont ce code-barres\u00a0: aucune n’a été choisie',
    unknown_title: 'Son titre n’est pas au catalogue',
    ambiguous_title: 'Plusieurs titres portent ce nom',
    year_mismatch: 'Le catalogue connaît ce nom pour une autre année',
    invalid_barcode:
      '«\u00a0{{value}}\u00a0» n’est pas un code-barres valide et ne sera pas repris',
    barcode_scientific_notation:
      'Un tableur a abrégé le code-barres en «\u00a0{{value}}\u00a0». Mettez cette colonne au format Texte pour garder ses chiffres.',
    invalid_value:
      '{{column}}\u00a0: la valeur «\u00a0{{value}}\u00a0» est illisible et ne sera pas reprise',
    ambiguous_date:
      '{{column}}\u00a0: la date «\u00a0{{value}}\u00a0» est ambiguë et ne sera pas reprise',
    text_truncated: '{{column}}\u00a0: texte trop long, la fin sera coupée',
  },
  chooseTitle: 'Choisir le titre',
  addAnyway: 'Ajouter quand même',
  leaveOut: 'Ne pas ajouter',
  titleChoice: {
    title: 'Lequel est le vôtre\u00a0?',
    message:
      'La ligne {{line}} indique «\u00a0{{title}}\u00a0». Une fois le titre lié, le scan reconnaît ses autres éditions.',
    none: 'Aucun de ces titres',
  },
  add_one: 'Ajouter {{count, number}} disque',
  add_other: 'Ajouter {{count, number}} disques',
  saving: {
    title: 'Votre étagère se remplit',
    message: 'Gardez l’app ouverte. Vos disques seront tous ajoutés à la fin.',
    downloading: 'Chargement des autres éditions, pour scanner sans réseau',
    preparing: 'Préparation de vos disques',
    committing: 'Enregistrement',
  },
  failures: {
    title: 'Rien n’a été ajouté',
    network: 'Le catalogue ne répond plus. Vérifiez votre connexion et réessayez.',
    storage: 'L’enregistrement a échoué. Vérifiez l’espace libre de cet appareil et réessayez.',
  },
  done: {
    title_one: '{{count, number}} disque ajouté',
    title_other: '{{count, number}} disques ajoutés',
    linked_one: '{{count, number}} lié au catalogue',
    linked_other: '{{count, number}} liés au catalogue',
    unlinked_one: '{{count, number}} non lié au catalogue',
    unlinked_other: '{{count, number}} non liés au catalogue',
    omitted_one: '{{count, number}} ligne non ajoutée',
    omitted_other: '{{count, number}} lignes non ajoutées',
    details: {
      linked: 'Le scan reconnaît désormais chaque édition, même sans réseau.',
      unlinked: 'Le scan ne compare que le code-barres ou le nom. Modifiez un disque pour le lier.',
      omitted:
        'Vous pouvez corriger le fichier et le réimporter. Les disques déjà possédés sont écartés.',
    },
    view: 'Voir ma collection',
  },
};
