// Written by scripts/listLogos.mjs.
import logoBitcoin from '@web3icons/core/svgs/tokens/background/BTC.svg.js';
import logoEthereum from '@web3icons/core/svgs/tokens/background/ETH.svg.js';
import logoTether from '@web3icons/core/svgs/tokens/background/USDT.svg.js';
import logoUsdCoin from '@web3icons/core/svgs/tokens/background/USDC.svg.js';
import logoRipple from '@web3icons/core/svgs/tokens/background/XRP.svg.js';
import logoSolana from '@web3icons/core/svgs/tokens/background/SOL.svg.js';
import logoBinancecoin from '@web3icons/core/svgs/tokens/background/BNB.svg.js';
import logoDogecoin from '@web3icons/core/svgs/tokens/background/DOGE.svg.js';
import logoShibaInu from '@web3icons/core/svgs/tokens/background/SHIB.svg.js';
import logoCardano from '@web3icons/core/svgs/tokens/background/ADA.svg.js';
import logoPolygonEcosystemToken from '@web3icons/core/svgs/tokens/background/POL.svg.js';
import logoTron from '@web3icons/core/svgs/tokens/background/TRX.svg.js';
import logoPepe from '@web3icons/core/svgs/tokens/background/PEPE.svg.js';
import logoInternetComputer from '@web3icons/core/svgs/tokens/background/ICP.svg.js';
import logoPolkadot from '@web3icons/core/svgs/tokens/background/DOT.svg.js';
import logoChainlink from '@web3icons/core/svgs/tokens/background/LINK.svg.js';
import logoAvalanche2 from '@web3icons/core/svgs/tokens/background/AVAX.svg.js';
import logoLitecoin from '@web3icons/core/svgs/tokens/background/LTC.svg.js';
import logoBitcoinCash from '@web3icons/core/svgs/tokens/background/BCH.svg.js';
import logoStellar from '@web3icons/core/svgs/networks/background/stellar.svg.js';
import logoHederaHashgraph from '@web3icons/core/svgs/tokens/background/HBAR.svg.js';
import logoSui from '@web3icons/core/svgs/tokens/background/SUI.svg.js';
import logoTheOpenNetwork from '@web3icons/core/svgs/networks/background/ton.svg.js';
import logoNear from '@web3icons/core/svgs/tokens/background/NEAR.svg.js';
import logoUniswap from '@web3icons/core/svgs/tokens/background/UNI.svg.js';
import logoAave from '@web3icons/core/svgs/tokens/background/AAVE.svg.js';
import logoCosmos from '@web3icons/core/svgs/tokens/background/ATOM.svg.js';
import logoAptos from '@web3icons/core/svgs/tokens/background/APT.svg.js';
import logoArbitrum from '@web3icons/core/svgs/networks/background/arbitrum-one.svg.js';
import logoOptimism from '@web3icons/core/svgs/tokens/background/OP.svg.js';
import logoFilecoin from '@web3icons/core/svgs/tokens/background/FIL.svg.js';
import logoVechain from '@web3icons/core/svgs/tokens/background/VET.svg.js';
import logoAlgorand from '@web3icons/core/svgs/tokens/background/ALGO.svg.js';
import logoEthereumClassic from '@web3icons/core/svgs/tokens/background/ETC.svg.js';
import logoInjectiveProtocol from '@web3icons/core/svgs/networks/background/injective.svg.js';
import logoRenderToken from '@web3icons/core/svgs/tokens/background/RNDR.svg.js';
import logoFetchAi from '@web3icons/core/svgs/tokens/background/FET.svg.js';
import logoGala from '@web3icons/core/svgs/tokens/background/GALA.svg.js';
import logoTheSandbox from '@web3icons/core/svgs/tokens/background/SAND.svg.js';
import logoDecentraland from '@web3icons/core/svgs/tokens/background/MANA.svg.js';
import logoAxieInfinity from '@web3icons/core/svgs/tokens/background/AXS.svg.js';
import logoChiliz from '@web3icons/core/svgs/tokens/background/CHZ.svg.js';
import logoEnjincoin from '@web3icons/core/svgs/tokens/background/ENJ.svg.js';
import logoWink from '@web3icons/core/svgs/tokens/background/WIN.svg.js';
import logoHolotoken from '@web3icons/core/svgs/tokens/background/HOT.svg.js';
import logoTerraLuna from '@web3icons/core/svgs/tokens/background/LUNC.svg.js';
import logoTerraLuna2 from '@web3icons/core/svgs/tokens/background/LUNA.svg.js';
import logoJasmycoin from '@web3icons/core/svgs/tokens/background/JASMY.svg.js';
import logoTheGraph from '@web3icons/core/svgs/tokens/background/GRT.svg.js';
import logoSeiNetwork from '@web3icons/core/svgs/tokens/background/SEI.svg.js';
import logoCelestia from '@web3icons/core/svgs/tokens/background/TIA.svg.js';
import logoZcash from '@web3icons/core/svgs/tokens/background/ZEC.svg.js';
import logoPaxGold from '@web3icons/core/svgs/tokens/background/PAXG.svg.js';
import logoTetherGold from '@web3icons/core/svgs/tokens/background/XAUT.svg.js';
import logoWazirx from '@web3icons/core/svgs/tokens/background/WRX.svg.js';
import logoZilliqa from '@web3icons/core/svgs/tokens/background/ZIL.svg.js';
import logoBasicAttentionToken from '@web3icons/core/svgs/tokens/background/BAT.svg.js';
import logoDai from '@web3icons/core/svgs/tokens/background/DAI.svg.js';
import logoCurveDaoToken from '@web3icons/core/svgs/tokens/background/CRV.svg.js';
import logoXdceCrowdSale from '@web3icons/core/svgs/tokens/background/XDC.svg.js';
import logoBlockstack from '@web3icons/core/svgs/tokens/background/STX.svg.js';
import logoPancakeswapToken from '@web3icons/core/svgs/tokens/background/CAKE.svg.js';
import logoHarmony from '@web3icons/core/svgs/tokens/background/ONE.svg.js';
import logo1inch from '@web3icons/core/svgs/tokens/background/1INCH.svg.js';
import logoAcala from '@web3icons/core/svgs/networks/background/acala.svg.js';
import logoAkashNetwork from '@web3icons/core/svgs/tokens/background/AKT.svg.js';
import logoApecoin from '@web3icons/core/svgs/tokens/background/APE.svg.js';
import logoCoti from '@web3icons/core/svgs/tokens/background/COTI.svg.js';
import logoPolymath from '@web3icons/core/svgs/tokens/background/POLY.svg.js';
import logoSiacoin from '@web3icons/core/svgs/tokens/background/SC.svg.js';
import logoTruefi from '@web3icons/core/svgs/tokens/background/TRU.svg.js';
import logoMonero from '@web3icons/core/svgs/tokens/background/XMR.svg.js';
import logoMantle from '@web3icons/core/svgs/tokens/background/MNT.svg.js';
import logoCryptoComChain from '@web3icons/core/svgs/tokens/background/CRO.svg.js';
import logoKucoinShares from '@web3icons/core/svgs/tokens/background/KCS.svg.js';
import logoGatechainToken from '@web3icons/core/svgs/tokens/background/GT.svg.js';
import logoLeoToken from '@web3icons/core/svgs/tokens/background/LEO.svg.js';
import logoKaspa from '@web3icons/core/svgs/tokens/background/KAS.svg.js';
import logoImmutableX from '@web3icons/core/svgs/networks/background/immutable.svg.js';
import logoLidoDao from '@web3icons/core/svgs/tokens/background/LDO.svg.js';
import logoMaker from '@web3icons/core/svgs/tokens/background/MKR.svg.js';
import logoArweave from '@web3icons/core/svgs/tokens/background/AR.svg.js';
import logoThorchain from '@web3icons/core/svgs/tokens/background/RUNE.svg.js';
import logoThetaToken from '@web3icons/core/svgs/tokens/background/THETA.svg.js';
import logoThetaFuel from '@web3icons/core/svgs/tokens/background/TFUEL.svg.js';
import logoFlow from '@web3icons/core/svgs/tokens/background/FLOW.svg.js';
import logoTezos from '@web3icons/core/svgs/tokens/background/XTZ.svg.js';
import logoNeo from '@web3icons/core/svgs/tokens/background/NEO.svg.js';
import logoGas from '@web3icons/core/svgs/tokens/background/GAS.svg.js';
import logoIota from '@web3icons/core/svgs/tokens/background/IOTA.svg.js';
import logoQuantNetwork from '@web3icons/core/svgs/tokens/background/QNT.svg.js';
import logoElrondErd2 from '@web3icons/core/svgs/tokens/background/EGLD.svg.js';
import logoPythNetwork from '@web3icons/core/svgs/tokens/background/PYTH.svg.js';
import logoStarknet from '@web3icons/core/svgs/tokens/background/STRK.svg.js';
import logoOrdinals from '@web3icons/core/svgs/tokens/background/ORDI.svg.js';
import logoDydxChain from '@web3icons/core/svgs/tokens/background/DYDX.svg.js';
import logoHavven from '@web3icons/core/svgs/tokens/background/SNX.svg.js';
import logoCompoundGovernanceToken from '@web3icons/core/svgs/tokens/background/COMP.svg.js';
import logoSushi from '@web3icons/core/svgs/tokens/background/SUSHI.svg.js';
import logoYearnFinance from '@web3icons/core/svgs/tokens/background/YFI.svg.js';
import logoKyberNetworkCrystal from '@web3icons/core/svgs/tokens/background/KNC.svg.js';
import logoBancor from '@web3icons/core/svgs/tokens/background/BNT.svg.js';
import logoUma from '@web3icons/core/svgs/tokens/background/UMA.svg.js';
import logoLoopring from '@web3icons/core/svgs/tokens/background/LRC.svg.js';
import logoSkale from '@web3icons/core/svgs/tokens/background/SKL.svg.js';
import logoCelerNetwork from '@web3icons/core/svgs/tokens/background/CELR.svg.js';
import logoCelo from '@web3icons/core/svgs/tokens/background/CELO.svg.js';
import logoKava from '@web3icons/core/svgs/tokens/background/KAVA.svg.js';
import logoKusama from '@web3icons/core/svgs/tokens/background/KSM.svg.js';
import logoMoonbeam from '@web3icons/core/svgs/tokens/background/GLMR.svg.js';
import logoMoonriver from '@web3icons/core/svgs/tokens/background/MOVR.svg.js';
import logoAstar from '@web3icons/core/svgs/networks/background/astar.svg.js';
import logoMinaProtocol from '@web3icons/core/svgs/tokens/background/MINA.svg.js';
import logoOasisNetwork from '@web3icons/core/svgs/tokens/background/ROSE.svg.js';
import logoIotex from '@web3icons/core/svgs/networks/background/iotex.svg.js';
import logoAudius from '@web3icons/core/svgs/tokens/background/AUDIO.svg.js';
import logoStorj from '@web3icons/core/svgs/tokens/background/STORJ.svg.js';
import logoRavencoin from '@web3icons/core/svgs/tokens/background/RVN.svg.js';
import logoDigibyte from '@web3icons/core/svgs/tokens/background/DGB.svg.js';
import logoVerge from '@web3icons/core/svgs/tokens/background/XVG.svg.js';
import logoNano from '@web3icons/core/svgs/tokens/background/XNO.svg.js';
import logoQtum from '@web3icons/core/svgs/tokens/background/QTUM.svg.js';
import logoOntology from '@web3icons/core/svgs/tokens/background/ONT.svg.js';
import logoIcon from '@web3icons/core/svgs/tokens/background/ICX.svg.js';
import logoWaves from '@web3icons/core/svgs/tokens/background/WAVES.svg.js';
import logoNem from '@web3icons/core/svgs/tokens/background/XEM.svg.js';
import logoLisk from '@web3icons/core/svgs/tokens/background/LSK.svg.js';
import logoDecred from '@web3icons/core/svgs/tokens/background/DCR.svg.js';
import logoDash from '@web3icons/core/svgs/tokens/background/DASH.svg.js';
import logoZencash from '@web3icons/core/svgs/tokens/background/ZEN.svg.js';
import logoEcash from '@web3icons/core/svgs/tokens/background/XEC.svg.js';
import logoBitcoinCashSv from '@web3icons/core/svgs/tokens/background/BSV.svg.js';
import logoConfluxToken from '@web3icons/core/svgs/tokens/background/CFX.svg.js';
import logoNervosNetwork from '@web3icons/core/svgs/tokens/background/CKB.svg.js';
import logoCasperNetwork from '@web3icons/core/svgs/tokens/background/CSPR.svg.js';
import logoFlareNetworks from '@web3icons/core/svgs/tokens/background/FLR.svg.js';
import logoKaia from '@web3icons/core/svgs/networks/background/kaia.svg.js';
import logoHelium from '@web3icons/core/svgs/tokens/background/HNT.svg.js';
import logoLivepeer from '@web3icons/core/svgs/tokens/background/LPT.svg.js';
import logoEthereumNameService from '@web3icons/core/svgs/tokens/background/ENS.svg.js';
import logoBlur from '@web3icons/core/svgs/tokens/background/BLUR.svg.js';
import logoMagic from '@web3icons/core/svgs/networks/background/treasure.svg.js';
import logoIlluvium from '@web3icons/core/svgs/tokens/background/ILV.svg.js';
import logoYieldGuildGames from '@web3icons/core/svgs/tokens/background/YGG.svg.js';
import logoMyNeighborAlice from '@web3icons/core/svgs/tokens/background/ALICE.svg.js';
import logoAlienWorlds from '@web3icons/core/svgs/tokens/background/TLM.svg.js';
import logoSmoothLovePotion from '@web3icons/core/svgs/tokens/background/SLP.svg.js';
import logoChromaway from '@web3icons/core/svgs/tokens/background/CHR.svg.js';
import logoDent from '@web3icons/core/svgs/tokens/background/DENT.svg.js';
import logoCivic from '@web3icons/core/svgs/tokens/background/CVC.svg.js';
import logoGolem from '@web3icons/core/svgs/tokens/background/GLM.svg.js';
import logoNumeraire from '@web3icons/core/svgs/tokens/background/NMR.svg.js';
import logoRequestNetwork from '@web3icons/core/svgs/tokens/background/REQ.svg.js';
import logoReserveRightsToken from '@web3icons/core/svgs/tokens/background/RSR.svg.js';
import logoOriginProtocol from '@web3icons/core/svgs/tokens/background/OGN.svg.js';
import logoCartesi from '@web3icons/core/svgs/tokens/background/CTSI.svg.js';
import logoMaskNetwork from '@web3icons/core/svgs/tokens/background/MASK.svg.js';
import logoTrustWalletToken from '@web3icons/core/svgs/tokens/background/TWT.svg.js';
import logoSafepal from '@web3icons/core/svgs/tokens/background/SFP.svg.js';
import logoVenus from '@web3icons/core/svgs/tokens/background/XVS.svg.js';
import logoDodo from '@web3icons/core/svgs/tokens/background/DODO.svg.js';
import logoCoin98 from '@web3icons/core/svgs/tokens/background/C98.svg.js';
import logoRaydium from '@web3icons/core/svgs/tokens/background/RAY.svg.js';
import logoPendle from '@web3icons/core/svgs/tokens/background/PENDLE.svg.js';
import logoGmx from '@web3icons/core/svgs/tokens/background/GMX.svg.js';
import logoRocketPool from '@web3icons/core/svgs/tokens/background/RPL.svg.js';
import logoSsvNetwork from '@web3icons/core/svgs/tokens/background/SSV.svg.js';
import logoZetachain from '@web3icons/core/svgs/networks/background/zeta-chain.svg.js';
import logoAxelar from '@web3icons/core/svgs/tokens/background/AXL.svg.js';
import logoOsmosis from '@web3icons/core/svgs/tokens/background/OSMO.svg.js';
import logoSecret from '@web3icons/core/svgs/tokens/background/SCRT.svg.js';
import logoPopcat from '@web3icons/core/svgs/tokens/background/POPCAT.svg.js';
import logoDogelonMars from '@web3icons/core/svgs/tokens/background/ELON.svg.js';
import logoSpx6900 from '@web3icons/core/svgs/tokens/background/SPX.svg.js';
import logoMogCoin from '@web3icons/core/svgs/tokens/background/MOG.svg.js';
import logoFirstDigitalUsd from '@web3icons/core/svgs/tokens/background/FDUSD.svg.js';
import logoTrueUsd from '@web3icons/core/svgs/tokens/background/TUSD.svg.js';
import logoPaypalUsd from '@web3icons/core/svgs/tokens/background/PYUSD.svg.js';
import logoWrappedBitcoin from '@web3icons/core/svgs/tokens/background/WBTC.svg.js';
import logoWrappedBeaconEth from '@web3icons/core/svgs/tokens/background/WBETH.svg.js';
import logoTerrausd from '@web3icons/core/svgs/tokens/background/USTC.svg.js';
import logoNexo from '@web3icons/core/svgs/tokens/background/NEXO.svg.js';
import logoVethorToken from '@web3icons/core/svgs/tokens/background/VTHO.svg.js';
import logoJust from '@web3icons/core/svgs/tokens/background/JST.svg.js';
import logoAlchemyPay from '@web3icons/core/svgs/tokens/background/ACH.svg.js';
import logoTellor from '@web3icons/core/svgs/tokens/background/TRB.svg.js';
import logoSpaceId from '@web3icons/core/svgs/tokens/background/ID.svg.js';
import logoEduCoin from '@web3icons/core/svgs/tokens/background/EDU.svg.js';
import logoCyberconnect from '@web3icons/core/svgs/tokens/background/CYBER.svg.js';
import logoRonin from '@web3icons/core/svgs/networks/background/ronin.svg.js';
import logoPolymesh from '@web3icons/core/svgs/tokens/background/POLYX.svg.js';
import logoSingularitynet from '@web3icons/core/svgs/tokens/background/AGIX.svg.js';
import logoOceanProtocol from '@web3icons/core/svgs/tokens/background/OCEAN.svg.js';
import logoPowerLedger from '@web3icons/core/svgs/tokens/background/POWR.svg.js';
import logoSyscoin from '@web3icons/core/svgs/tokens/background/SYS.svg.js';
import logoStatus from '@web3icons/core/svgs/tokens/background/SNT.svg.js';
import logoArdor from '@web3icons/core/svgs/tokens/background/ARDR.svg.js';
import logoArk from '@web3icons/core/svgs/tokens/background/ARK.svg.js';
import logoSteem from '@web3icons/core/svgs/tokens/background/STEEM.svg.js';
import logoHive from '@web3icons/core/svgs/tokens/background/HIVE.svg.js';
import logoWax from '@web3icons/core/svgs/tokens/background/WAXP.svg.js';
import logoTelcoin from '@web3icons/core/svgs/tokens/background/TEL.svg.js';
import logoXyoNetwork from '@web3icons/core/svgs/tokens/background/XYO.svg.js';
import logoReef from '@web3icons/core/svgs/tokens/background/REEF.svg.js';
import logoGitcoin from '@web3icons/core/svgs/tokens/background/GTC.svg.js';
import logoConstitutiondao from '@web3icons/core/svgs/tokens/background/PEOPLE.svg.js';
import logoLcx from '@web3icons/core/svgs/tokens/background/LCX.svg.js';
import logoPha from '@web3icons/core/svgs/tokens/background/PHA.svg.js';
import logoMarlin from '@web3icons/core/svgs/tokens/background/POND.svg.js';
import logoIexecRlc from '@web3icons/core/svgs/tokens/background/RLC.svg.js';
import logoNkn from '@web3icons/core/svgs/tokens/background/NKN.svg.js';
import logoDuskNetwork from '@web3icons/core/svgs/tokens/background/DUSK.svg.js';
import logoGnosis from '@web3icons/core/svgs/tokens/background/GNO.svg.js';
import logoXaiBlockchain from '@web3icons/core/svgs/networks/background/xai.svg.js';
import logoBouncebit from '@web3icons/core/svgs/networks/background/bouncebit.svg.js';
import logoCowProtocol from '@web3icons/core/svgs/tokens/background/COW.svg.js';

/** SVG text by coin id. */
export const COIN_LOGOS: ReadonlyMap<string, string> = new Map([
  ['bitcoin', logoBitcoin],
  ['ethereum', logoEthereum],
  ['tether', logoTether],
  ['usd-coin', logoUsdCoin],
  ['ripple', logoRipple],
  ['solana', logoSolana],
  ['binancecoin', logoBinancecoin],
  ['dogecoin', logoDogecoin],
  ['shiba-inu', logoShibaInu],
  ['cardano', logoCardano],
  ['polygon-ecosystem-token', logoPolygonEcosystemToken],
  ['tron', logoTron],
  ['pepe', logoPepe],
  ['internet-computer', logoInternetComputer],
  ['polkadot', logoPolkadot],
  ['chainlink', logoChainlink],
  ['avalanche-2', logoAvalanche2],
  ['litecoin', logoLitecoin],
  ['bitcoin-cash', logoBitcoinCash],
  ['stellar', logoStellar],
  ['hedera-hashgraph', logoHederaHashgraph],
  ['sui', logoSui],
  ['the-open-network', logoTheOpenNetwork],
  ['near', logoNear],
  ['uniswap', logoUniswap],
  ['aave', logoAave],
  ['cosmos', logoCosmos],
  ['aptos', logoAptos],
  ['arbitrum', logoArbitrum],
  ['optimism', logoOptimism],
  ['filecoin', logoFilecoin],
  ['vechain', logoVechain],
  ['algorand', logoAlgorand],
  ['ethereum-classic', logoEthereumClassic],
  ['injective-protocol', logoInjectiveProtocol],
  ['render-token', logoRenderToken],
  ['fetch-ai', logoFetchAi],
  ['gala', logoGala],
  ['the-sandbox', logoTheSandbox],
  ['decentraland', logoDecentraland],
  ['axie-infinity', logoAxieInfinity],
  ['chiliz', logoChiliz],
  ['enjincoin', logoEnjincoin],
  ['wink', logoWink],
  ['holotoken', logoHolotoken],
  ['terra-luna', logoTerraLuna],
  ['terra-luna-2', logoTerraLuna2],
  ['jasmycoin', logoJasmycoin],
  ['the-graph', logoTheGraph],
  ['sei-network', logoSeiNetwork],
  ['celestia', logoCelestia],
  ['zcash', logoZcash],
  ['pax-gold', logoPaxGold],
  ['tether-gold', logoTetherGold],
  ['wazirx', logoWazirx],
  ['zilliqa', logoZilliqa],
  ['basic-attention-token', logoBasicAttentionToken],
  ['dai', logoDai],
  ['curve-dao-token', logoCurveDaoToken],
  ['xdce-crowd-sale', logoXdceCrowdSale],
  ['blockstack', logoBlockstack],
  ['pancakeswap-token', logoPancakeswapToken],
  ['harmony', logoHarmony],
  ['1inch', logo1inch],
  ['acala', logoAcala],
  ['akash-network', logoAkashNetwork],
  ['apecoin', logoApecoin],
  ['coti', logoCoti],
  ['polymath', logoPolymath],
  ['siacoin', logoSiacoin],
  ['truefi', logoTruefi],
  ['monero', logoMonero],
  ['mantle', logoMantle],
  ['crypto-com-chain', logoCryptoComChain],
  ['kucoin-shares', logoKucoinShares],
  ['gatechain-token', logoGatechainToken],
  ['leo-token', logoLeoToken],
  ['kaspa', logoKaspa],
  ['immutable-x', logoImmutableX],
  ['lido-dao', logoLidoDao],
  ['maker', logoMaker],
  ['arweave', logoArweave],
  ['thorchain', logoThorchain],
  ['theta-token', logoThetaToken],
  ['theta-fuel', logoThetaFuel],
  ['flow', logoFlow],
  ['tezos', logoTezos],
  ['neo', logoNeo],
  ['gas', logoGas],
  ['iota', logoIota],
  ['quant-network', logoQuantNetwork],
  ['elrond-erd-2', logoElrondErd2],
  ['pyth-network', logoPythNetwork],
  ['starknet', logoStarknet],
  ['ordinals', logoOrdinals],
  ['dydx-chain', logoDydxChain],
  ['havven', logoHavven],
  ['compound-governance-token', logoCompoundGovernanceToken],
  ['sushi', logoSushi],
  ['yearn-finance', logoYearnFinance],
  ['kyber-network-crystal', logoKyberNetworkCrystal],
  ['bancor', logoBancor],
  ['uma', logoUma],
  ['loopring', logoLoopring],
  ['skale', logoSkale],
  ['celer-network', logoCelerNetwork],
  ['celo', logoCelo],
  ['kava', logoKava],
  ['kusama', logoKusama],
  ['moonbeam', logoMoonbeam],
  ['moonriver', logoMoonriver],
  ['astar', logoAstar],
  ['mina-protocol', logoMinaProtocol],
  ['oasis-network', logoOasisNetwork],
  ['iotex', logoIotex],
  ['audius', logoAudius],
  ['storj', logoStorj],
  ['ravencoin', logoRavencoin],
  ['digibyte', logoDigibyte],
  ['verge', logoVerge],
  ['nano', logoNano],
  ['qtum', logoQtum],
  ['ontology', logoOntology],
  ['icon', logoIcon],
  ['waves', logoWaves],
  ['nem', logoNem],
  ['lisk', logoLisk],
  ['decred', logoDecred],
  ['dash', logoDash],
  ['zencash', logoZencash],
  ['ecash', logoEcash],
  ['bitcoin-cash-sv', logoBitcoinCashSv],
  ['conflux-token', logoConfluxToken],
  ['nervos-network', logoNervosNetwork],
  ['casper-network', logoCasperNetwork],
  ['flare-networks', logoFlareNetworks],
  ['kaia', logoKaia],
  ['helium', logoHelium],
  ['livepeer', logoLivepeer],
  ['ethereum-name-service', logoEthereumNameService],
  ['blur', logoBlur],
  ['magic', logoMagic],
  ['illuvium', logoIlluvium],
  ['yield-guild-games', logoYieldGuildGames],
  ['my-neighbor-alice', logoMyNeighborAlice],
  ['alien-worlds', logoAlienWorlds],
  ['smooth-love-potion', logoSmoothLovePotion],
  ['chromaway', logoChromaway],
  ['dent', logoDent],
  ['civic', logoCivic],
  ['golem', logoGolem],
  ['numeraire', logoNumeraire],
  ['request-network', logoRequestNetwork],
  ['reserve-rights-token', logoReserveRightsToken],
  ['origin-protocol', logoOriginProtocol],
  ['cartesi', logoCartesi],
  ['mask-network', logoMaskNetwork],
  ['trust-wallet-token', logoTrustWalletToken],
  ['safepal', logoSafepal],
  ['venus', logoVenus],
  ['dodo', logoDodo],
  ['coin98', logoCoin98],
  ['raydium', logoRaydium],
  ['pendle', logoPendle],
  ['gmx', logoGmx],
  ['rocket-pool', logoRocketPool],
  ['ssv-network', logoSsvNetwork],
  ['zetachain', logoZetachain],
  ['axelar', logoAxelar],
  ['osmosis', logoOsmosis],
  ['secret', logoSecret],
  ['popcat', logoPopcat],
  ['dogelon-mars', logoDogelonMars],
  ['spx6900', logoSpx6900],
  ['mog-coin', logoMogCoin],
  ['first-digital-usd', logoFirstDigitalUsd],
  ['true-usd', logoTrueUsd],
  ['paypal-usd', logoPaypalUsd],
  ['wrapped-bitcoin', logoWrappedBitcoin],
  ['wrapped-beacon-eth', logoWrappedBeaconEth],
  ['terrausd', logoTerrausd],
  ['nexo', logoNexo],
  ['vethor-token', logoVethorToken],
  ['just', logoJust],
  ['alchemy-pay', logoAlchemyPay],
  ['tellor', logoTellor],
  ['space-id', logoSpaceId],
  ['edu-coin', logoEduCoin],
  ['cyberconnect', logoCyberconnect],
  ['ronin', logoRonin],
  ['polymesh', logoPolymesh],
  ['singularitynet', logoSingularitynet],
  ['ocean-protocol', logoOceanProtocol],
  ['power-ledger', logoPowerLedger],
  ['syscoin', logoSyscoin],
  ['status', logoStatus],
  ['ardor', logoArdor],
  ['ark', logoArk],
  ['steem', logoSteem],
  ['hive', logoHive],
  ['wax', logoWax],
  ['telcoin', logoTelcoin],
  ['xyo-network', logoXyoNetwork],
  ['reef', logoReef],
  ['gitcoin', logoGitcoin],
  ['constitutiondao', logoConstitutiondao],
  ['lcx', logoLcx],
  ['pha', logoPha],
  ['marlin', logoMarlin],
  ['iexec-rlc', logoIexecRlc],
  ['nkn', logoNkn],
  ['dusk-network', logoDuskNetwork],
  ['gnosis', logoGnosis],
  ['xai-blockchain', logoXaiBlockchain],
  ['bouncebit', logoBouncebit],
  ['cow-protocol', logoCowProtocol],
]);
