import {
  BOOKING_WINDOW_DAYS,
  EMAIL_CODE_LIFETIME_MINUTES,
  formatCompactMoney,
  HOLD_MINUTES,
  MAX_PRICE_CENTS,
  MAX_SLOTS_PER_CHECKOUT,
  MIN_PRICE_CENTS,
  REFUND_NOTICE_HOURS,
  REPORT_WINDOW_DAYS,
  RESPONSE_WINDOW_HOURS,
  REVIEW_WINDOW_DAYS,
  SERVICE_FEE_PERCENT,
  SESSION_LIFETIME_DAYS,
  type LegalDocument,
  type LegalTexts,
} from "@meumocho/contracts";

import type { Config } from "../../../config";

export function buildTerms(config: Config): LegalDocument {
  const minPrice = formatCompactMoney(MIN_PRICE_CENTS, "pt-BR");
  const maxPrice = formatCompactMoney(MAX_PRICE_CENTS, "pt-BR");
  const sections = [
    {
      heading: "O que é o Meu Mocho",
      paragraphs: [
        `O Meu Mocho é operado por ${config.COMPANY_NAME}, CNPJ ${config.COMPANY_TAX_ID}, ${config.COMPANY_ADDRESS}. Ao criar uma conta, você aceita estes termos e declara conhecer o aviso de privacidade.`,
        "Conectamos dentistas a anunciantes que alugam consultórios odontológicos por período. A reserva é um acordo entre os dois. Não somos donos dos consultórios, não os vistoriamos nem administramos, e não prestamos atendimento odontológico.",
      ],
    },
    {
      heading: "Sua conta",
      paragraphs: [
        "Você precisa ter 18 anos ou mais, informar dados verdadeiros e não compartilhar sua senha, suas chaves de acesso nem os códigos enviados por e-mail. Para reservar, é preciso informar o número e o estado do seu CRO. Não conferimos esse dado com o conselho.",
        "Você pode excluir sua conta a qualquer momento, desde que não tenha reserva confirmada ainda não encerrada. Os pedidos que aguardam resposta são então reembolsados integralmente.",
      ],
    },
    {
      heading: "Anunciar um consultório",
      paragraphs: [
        "O anunciante deve ter o direito de alugar o consultório, manter as licenças e os equipamentos em ordem e descrevê-lo com veracidade. Para publicar, é necessária uma conta de recebimento verificada pelo provedor de pagamentos.",
        `O anunciante define o preço de cada período, de ${minPrice} a ${maxPrice}, e responde pelos tributos sobre essa renda.`,
      ],
    },
    {
      heading: "Reserva e pagamento",
      paragraphs: [
        `Você pode reservar até ${MAX_SLOTS_PER_CHECKOUT} períodos por vez, a partir de amanhã e com até ${BOOKING_WINDOW_DAYS} dias de antecedência. Vale sempre o horário local do consultório. O dentista paga o preço dos períodos mais uma taxa de serviço de ${SERVICE_FEE_PERCENT}% e vê o total antes de pagar.`,
        `Os períodos ficam retidos por ${HOLD_MINUTES.pix} minutos no Pix e ${HOLD_MINUTES.card} minutos no cartão. Um pagamento que chega depois de a reserva expirar é reembolsado integralmente. O provedor de pagamentos repassa o preço dos períodos ao anunciante e a taxa a nós.`,
        `Após o pagamento, o anunciante tem ${RESPONSE_WINDOW_HOURS} horas para aceitar, ou até o início do primeiro período, se ele vier antes. O endereço completo e os contatos aparecem quando a reserva é confirmada.`,
      ],
    },
    {
      heading: "Cancelamentos e reembolsos",
      paragraphs: [
        "O dentista recebe reembolso integral se o anunciante recusar, não responder no prazo ou cancelar, e também se o próprio dentista cancelar antes do aceite.",
        `O dentista que cancela uma reserva confirmada mais de ${REFUND_NOTICE_HOURS} horas antes do primeiro período recebe de volta o preço dos períodos, mas não a taxa de serviço. Faltando ${REFUND_NOTICE_HOURS} horas ou menos, não há reembolso. Em uma série, cada data é uma reserva separada.`,
        "O dentista pode pedir para remarcar uma reserva confirmada que ainda não começou. Se o anunciante aceitar, os valores não mudam e o prazo de reembolso acompanha a nova data. Se o prazo já tinha passado no momento do pedido, a reserva continua sem reembolso.",
        "O reembolso volta pelo meio usado no pagamento. Se o provedor não conseguir fazê-lo, nosso suporte acerta o valor com você. Nada aqui limita os direitos que a lei lhe garante.",
      ],
    },
    {
      heading: "Uso do consultório",
      paragraphs: [
        "O dentista responde por seus pacientes, prontuários e conduta profissional, segue as regras do consultório exibidas na reserva e arca com os danos que causar. Não insira dados de pacientes no aplicativo.",
      ],
    },
    {
      heading: "Conteúdo e avaliações",
      paragraphs: [
        `Você mantém os direitos sobre os textos, as fotos e os vídeos que publica e nos autoriza a exibi-los no Meu Mocho. O dentista pode avaliar uma reserva concluída uma única vez, em até ${REVIEW_WINDOW_DAYS} dias.`,
        "Não toleramos conteúdo falso, ofensivo, ilícito ou que exponha um paciente. Você pode denunciar um consultório, uma avaliação ou a resposta a ela e bloquear o autor. Podemos ocultar a avaliação ou a resposta, ou suspender o consultório que violar estes termos.",
      ],
    },
    {
      heading: "Problemas com uma reserva",
      paragraphs: [
        `Qualquer das partes pode relatar um problema no aplicativo até ${REPORT_WINDOW_DAYS} dias após o último período da reserva, e é avisada do resultado. O anunciante pode reembolsar qualquer parte do seu repasse. Para resolver uma disputa, podemos reembolsar a reserva no todo ou em parte, descontando primeiro do repasse do anunciante.`,
      ],
    },
    {
      heading: "Suspensão",
      paragraphs: [
        "Podemos suspender uma conta por fraude, CRO falso, risco a terceiros ou outra violação destes termos. A conta perde o acesso, seus consultórios deixam de aparecer, e suas reservas em aberto e futuras, como dentista ou anunciante, são canceladas com reembolso integral ao dentista. De uma reserva que já começou, o dentista suspenso recebe de volta só o aluguel dos períodos futuros. Os reembolsos devidos à conta continuam sendo pagos.",
        "Enquanto a conta estiver suspensa, sua exclusão deve ser pedida ao suporte.",
        `Se suspendermos apenas um consultório, as reservas pagas continuam valendo, e os dentistas podem cancelá-las com reembolso integral. Avisamos você da suspensão. Para saber o motivo ou contestar, escreva para ${config.SUPPORT_EMAIL}.`,
      ],
    },
    {
      heading: "Alterações, lei aplicável e contato",
      paragraphs: [
        "A versão atual destes termos fica sempre disponível no aplicativo, com a data. Uma alteração não afeta reservas já feitas. Aplica-se a lei brasileira, e este texto prevalece sobre suas traduções.",
        `Para pedir ajuda ou contestar uma reserva, escreva para ${config.SUPPORT_EMAIL}.`,
      ],
    },
  ];
  return { title: "Termos de uso", sections };
}

export function buildPrivacyNotice(config: Config): LegalDocument {
  const sections = [
    {
      heading: "Quem responde pelos seus dados",
      paragraphs: [
        `${config.COMPANY_NAME}, CNPJ ${config.COMPANY_TAX_ID}, ${config.COMPANY_ADDRESS}, é a controladora nos termos da Lei Geral de Proteção de Dados (LGPD, Lei 13.709/2018). A pessoa encarregada pela proteção de dados é ${config.DATA_PROTECTION_OFFICER_NAME}, em ${config.SUPPORT_EMAIL}.`,
      ],
    },
    {
      heading: "O que coletamos e por quê",
      paragraphs: [
        "Para executar nosso contrato com você: nome, e-mail, telefone, CRO, CPF ou CNPJ (opcional), preferências, um hash da sua senha e a parte pública das suas chaves de acesso; seus consultórios, com endereços, fotos e vídeos; suas reservas, avaliações, respostas, usuários que você aceita sempre ou bloqueou, favoritos e avisos de vaga; e um identificador do celular para notificações. Sua digital e seu rosto nunca saem do aparelho.",
        "Para executar esse contrato e cumprir obrigações legais: valor, meio e situação de pagamentos e reembolsos, e o identificador da sua conta de recebimento. Dados de cartão e dados bancários são informados diretamente ao provedor de pagamentos, e nunca os recebemos.",
        "Por legítimo interesse em um serviço seguro e estável: denúncias e bloqueios; o registro das ações do nosso suporte; relatórios de falha, com o identificador da sua conta e a versão do aplicativo; e contagens temporárias de acessos por endereço IP.",
        "Para cumprir o artigo 15 do Marco Civil da Internet (Lei 12.965/2014): registros de acesso, com endereço IP, porta de origem, data e hora.",
        "Com a sua permissão: sua localização, para ordenar os consultórios por distância. Não a armazenamos nem registramos, e você pode retirar a permissão nos ajustes do celular. Removemos os dados de localização das fotos e dos vídeos enviados.",
      ],
    },
    {
      heading: "O que os outros usuários veem",
      paragraphs: [
        "Um consultório publicado mostra descrição, fotos e vídeos, preços, bairro e uma posição aproximada. O endereço completo e o contato do anunciante só chegam ao dentista que tem ali uma reserva confirmada ou concluída.",
        "Quem tiver o link de um consultório publicado vê a foto de capa, o título, o bairro, a cidade e o menor preço, mesmo sem ter conta.",
        "Depois que uma reserva é confirmada, o recibo e o extrato anual do dentista trazem o nome do anunciante e, se informado, o CPF ou CNPJ, para o livro-caixa. O recibo traz também o endereço do consultório. Esses dados permanecem se a reserva for cancelada depois.",
        "O anunciante vê o nome e o CRO do dentista em um pedido pago, e o contato depois da confirmação. As avaliações e suas respostas ficam visíveis para os outros usuários. O anunciante pode compartilhar os horários das reservas e os nomes dos dentistas por um link de calendário.",
      ],
    },
    {
      heading: "Quem mais recebe dados",
      paragraphs: [
        "O provedor de pagamentos recebe seu nome, e-mail, telefone, CPF ou CNPJ e os valores. Nossos fornecedores de hospedagem, e-mail e notificações tratam dados em nosso nome. O Google recebe seu endereço IP e a área exibida quando você abre um mapa. Alguns deles podem tratar dados fora do Brasil. Autoridades recebem dados quando a lei exige.",
        "Não vendemos dados, não exibimos publicidade e não rastreamos você em outros aplicativos.",
      ],
    },
    {
      heading: "Por quanto tempo guardamos",
      paragraphs: [
        `Guardamos seus dados enquanto sua conta existir. Uma sessão expira após ${SESSION_LIFETIME_DAYS} dias sem uso, e um código enviado por e-mail, após ${EMAIL_CODE_LIFETIME_MINUTES} minutos.`,
        "Os registros de acesso ficam guardados sob sigilo por 6 meses, mesmo após a exclusão da conta, ou por mais tempo se uma autoridade exigir.",
        "A exclusão da conta apaga seu nome, contatos, CRO, CPF ou CNPJ, credenciais, aparelhos, favoritos, avisos de vaga, fotos e vídeos, além dos textos dos seus consultórios, avaliações, respostas e denúncias. Seus consultórios saem da busca.",
        "Os registros de reservas e pagamentos, com o endereço do consultório reservado, e as estrelas que você deu são mantidos sem o seu nome, para a outra parte e para obrigações legais. Se ainda devermos um reembolso a você, guardamos seu e-mail até que ele seja concluído.",
      ],
    },
    {
      heading: "Seus direitos",
      paragraphs: [
        "No Perfil, você pode corrigir seus dados, exportar uma cópia deles e excluir sua conta. Também é possível excluir a conta em nosso site, sem o aplicativo.",
        `Para confirmar o que tratamos, saber com quem compartilhamos, opor-se a um uso ou exercer qualquer outro direito do artigo 18 da LGPD, escreva para ${config.SUPPORT_EMAIL}. Você também pode reclamar à ANPD, a autoridade brasileira de proteção de dados.`,
      ],
    },
  ];
  return { title: "Aviso de privacidade", sections };
}

export const DATA_CREDITS: LegalTexts["dataCredits"] = [
  {
    name: "IBGE",
    description: "Municípios e logradouros do cadastro nacional de endereços (CNEFE).",
    url: "https://www.ibge.gov.br",
  },
  {
    name: "GeoNames",
    description: "Coordenadas dos centros das cidades, sob a licença CC BY 4.0.",
    url: "https://www.geonames.org",
  },
];
