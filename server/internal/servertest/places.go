package servertest

// The gazetteer IDs of the cities that tests use.
const (
	AmadoraPlaceID    = 2271772 // 9 km from Lisbon.
	AucklandPlaceID   = 2193733
	BerlinPlaceID     = 2950159
	FlorencePlaceID   = 3176959
	LisbonPlaceID     = 2267057
	LodzPlaceID       = 3093133
	LondonPlaceID     = 2643743
	LosAngelesPlaceID = 5368361
	MunichPlaceID     = 2867714
	NairobiPlaceID    = 184745
	NewYorkPlaceID    = 5128581
	ParisPlaceID      = 2988507
	PortoPlaceID      = 2735943
	RomePlaceID       = 3169070
	SuvaPlaceID       = 2198148
	TokyoPlaceID      = 1850147
	UnknownPlaceID    = 1
)
