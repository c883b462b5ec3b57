# Builds llama.rn's engine and JSI bindings as a Node-API addon, CPU backend only.
# Inputs: LLAMA_RN_DIRECTORY, REACT_NATIVE_DIRECTORY, NODE_INCLUDE_DIRECTORY.
cmake_minimum_required(VERSION 3.20)
project(llama_rn_host C CXX)

set(CMAKE_CXX_STANDARD 17)
set(CMAKE_POSITION_INDEPENDENT_CODE ON)
find_package(Threads REQUIRED)

set(CPP ${LLAMA_RN_DIRECTORY}/cpp)
set(REACT_COMMON ${REACT_NATIVE_DIRECTORY}/ReactCommon)
include_directories(${CPP} ${CPP}/common ${CPP}/common/jinja ${CPP}/ggml-cpu ${CPP}/tools/mtmd)
add_compile_definitions(LM_GGML_USE_CPU LM_GGML_USE_CPU_REPACK NDEBUG)
add_compile_options(-w -O1)

if(APPLE)
  add_compile_definitions(_DARWIN_C_SOURCE)
else()
  add_compile_definitions(_GNU_SOURCE)
endif()

if(CMAKE_SYSTEM_PROCESSOR MATCHES "arm64|aarch64")
  set(KERNEL_ARCHITECTURE arm)
  set(KERNEL_OPTIONS -march=armv8.2-a+dotprod+fp16)
else()
  set(KERNEL_ARCHITECTURE x86)
  set(KERNEL_OPTIONS -mavx2 -mfma -mf16c)
endif()

# Inference time is spent in these files, so only they are fully optimized.
file(GLOB KERNEL_SOURCES
  ${CPP}/ggml.c ${CPP}/ggml-alloc.c ${CPP}/ggml-quants.c
  ${CPP}/ggml-cpu/*.c ${CPP}/ggml-cpu/*.cpp ${CPP}/ggml-cpu/amx/*.cpp
  ${CPP}/ggml-cpu/arch/${KERNEL_ARCHITECTURE}/quants.c
  ${CPP}/ggml-cpu/arch/${KERNEL_ARCHITECTURE}/repack.cpp)
add_library(kernels OBJECT ${KERNEL_SOURCES})
target_compile_options(kernels PRIVATE -O3 ${KERNEL_OPTIONS})

# Header parsing dominates the compile time of the model files, which a unity build shares.
file(GLOB TEXT_MODEL_SOURCES ${CPP}/models/*.cpp)
file(GLOB MEDIA_MODEL_SOURCES ${CPP}/tools/mtmd/models/*.cpp)
add_library(text_models OBJECT ${TEXT_MODEL_SOURCES})
add_library(media_models OBJECT ${MEDIA_MODEL_SOURCES})
set_target_properties(text_models media_models PROPERTIES UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 40)
target_compile_options(text_models PRIVATE -O0)
target_compile_options(media_models PRIVATE -O0)
# gemma4.cpp and gemma3n.cpp define the same static function.
set_source_files_properties(${CPP}/models/gemma4.cpp PROPERTIES SKIP_UNITY_BUILD_INCLUSION ON)

file(GLOB ENGINE_SOURCES
  ${CPP}/ggml-backend*.cpp ${CPP}/ggml-opt.cpp ${CPP}/ggml-threading.cpp ${CPP}/gguf.cpp
  ${CPP}/llama*.cpp ${CPP}/unicode*.cpp ${CPP}/anyascii.c ${CPP}/rn-*.cpp
  ${CPP}/common/*.cpp ${CPP}/common/jinja/*.cpp ${CPP}/tools/mtmd/*.cpp)
add_library(engine OBJECT ${ENGINE_SOURCES})

file(GLOB BINDING_SOURCES ${CPP}/jsi/*.cpp)
add_library(llama_rn_host MODULE addon.cpp NodeApiRuntime.cpp ${BINDING_SOURCES} ${REACT_COMMON}/jsi/jsi/jsi.cpp)
set_target_properties(llama_rn_host PROPERTIES PREFIX "" SUFFIX ".node" CXX_STANDARD 20)
target_include_directories(llama_rn_host PRIVATE ${REACT_COMMON}/jsi ${REACT_COMMON}/callinvoker ${NODE_INCLUDE_DIRECTORY})
# RNLlamaJSI.cpp calls va_start without including <cstdarg>.
target_compile_options(llama_rn_host PRIVATE -O0 -include cstdarg)
target_link_libraries(llama_rn_host PRIVATE engine kernels text_models media_models Threads::Threads ${CMAKE_DL_LIBS})
if(APPLE)
  # The node executable provides the Node-API symbols at load time.
  target_link_options(llama_rn_host PRIVATE -undefined dynamic_lookup)
endif()
